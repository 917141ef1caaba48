import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { locationPermissionsAtom } from "@/atoms/location-atoms";
import { LANGUAGES, type Language } from "@/constants/languages";
import type { Settings } from "@/domain/settings";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSettings } from "@/hooks/settings/useSettings";
import { SwitchRow } from "../form/switch-row";
import { RowGroup } from "../layout/row-group";
import { ChoiceRow } from "./choice-row";

const TYPICAL_TRIGGER_RADIUS_M = 30;
const RADIUS_SCALES = [
  { name: "nearest", scale: 0.5 },
  { name: "near", scale: 0.75 },
  { name: "normal", scale: 1 },
  { name: "far", scale: 1.5 },
  { name: "farthest", scale: 2 },
] as const;
const APPEARANCES = ["system", "light", "dark"] as const;
const DISTANCE_UNITS = ["kilometers", "miles"] as const;

/** Untranslated, so that a user can find their language from any other. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = { en: "English", zh: "简体中文" };

export function SettingsList(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const runAction = useRunAction();
  const { formatDistance } = useFormatters();
  const { background } = useAtomValue(locationPermissionsAtom);
  const isBackgroundRefused = background === "denied" || background === "blocked";

  function updateSettings(changes: Partial<Settings>): void {
    runAction(services.settings.updateSettings(changes));
  }

  function setBackgroundLocation(isOn: boolean): void {
    if (isOn) runAction(services.location.enableBackgroundLocation());
    else updateSettings({ backgroundLocation: false });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="motion-play-outline"
        title={t("guide.autoPlay")}
        caption={t("settings.autoPlayCaption")}
        isOn={settings.autoPlay}
        onChange={(isOn) => runAction(services.autoPlay.setAutoPlay(isOn))}
      />
      <ChoiceRow
        icon="map-marker-radius-outline"
        title={t("settings.radius")}
        options={RADIUS_SCALES.map(({ name, scale }) => ({
          value: scale,
          label: t(`settings.radiusOptions.${name}`),
          caption: t("settings.radiusCaption", { scale, distance: formatDistance(TYPICAL_TRIGGER_RADIUS_M * scale) }),
        }))}
        selectedValue={settings.radiusScale}
        onChange={(radiusScale) => updateSettings({ radiusScale })}
      />
      <SwitchRow
        icon="cellphone-lock"
        title={t("settings.backgroundLocation")}
        caption={t("settings.backgroundLocationCaption")}
        isOn={settings.backgroundLocation && !isBackgroundRefused}
        onChange={setBackgroundLocation}
      />
      <SwitchRow
        icon="stairs"
        title={t("walking.avoidSteps")}
        caption={t("settings.avoidStepsCaption")}
        isOn={settings.avoidSteps}
        onChange={(isOn) => runAction(services.walking.setAvoidSteps(isOn))}
      />
      <ChoiceRow
        icon="translate"
        title={t("settings.language")}
        note={t("settings.languageNote")}
        options={LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }))}
        selectedValue={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t("settings.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearanceOptions.${value}`) }))}
        selectedValue={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <ChoiceRow
        icon="ruler"
        title={t("settings.distanceUnit")}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.distanceUnitOptions.${value}`) }))}
        selectedValue={settings.distanceUnit}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
    </RowGroup>
  );
}

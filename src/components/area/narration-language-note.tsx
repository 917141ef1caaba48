import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { LANGUAGES } from "@/constants/languages";
import { useSettings } from "@/hooks/settings/useSettings";
import { Banner } from "../status/banner";

interface Props {
  area: Area;
}

/** Tells the user before a purchase or a download that `area` is not narrated in their language. */
export function NarrationLanguageNote({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  if (area.narrationLanguages.includes(language)) return null;

  const fallbackLanguage = LANGUAGES.find((candidate) => candidate === area.defaultLanguage) ?? "other";
  return <Banner icon="translate" message={t(`player.fallbackLanguages.${fallbackLanguage}`)} />;
}

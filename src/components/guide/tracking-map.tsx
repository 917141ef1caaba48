import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapAdapterProps } from "@/adapters/map/map-adapter";
import type { Area, Route } from "@/api/types";
import { guidanceAtom } from "@/atoms/walking-atoms";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { isBaseMapAligned } from "@/domain/map/base-map";
import { getCorners } from "@/domain/map/camera";
import { getFitFocus, getGuideFocus, isFollowingUser, isOnAreaMap, type CameraMode } from "@/domain/map/guide-focus";
import type { Guidance } from "@/domain/walking/guidance";
import { useUserFix } from "@/hooks/location/useUserFix";
import { IconButton } from "../form/icon-button";
import { MapCanvas, type MapLine } from "../map/map-canvas";
import { MapCredit } from "../map/map-credit";

interface Props extends Pick<MapAdapterProps, "pins" | "padding" | "onPinPress" | "onMapPress" | "onZoomChange"> {
  area: Area;
  route: Route | undefined;
  cameraMode: CameraMode;
  onCameraModeChange: (cameraMode: CameraMode) => void;
}

/** Directions replace the route's line, so that only one way is drawn. */
function getLines(route: Route | undefined, guidance: Guidance | null): MapLine[] {
  if (guidance?.kind === "route") return [{ id: "directions", kind: "directions", path: guidance.path }];
  if (guidance?.kind === "straight-line") return [{ id: "straight", kind: "straight", path: guidance.path }];
  return route ? [{ id: "route", kind: "route", path: route.path }] : [];
}

/** The part of the map that changes with each fix: the user's dot, the directions and the camera with its buttons. */
export function TrackingMap({ area, route, cameraMode, onCameraModeChange, ...mapProps }: Props): ReactNode {
  const { t } = useTranslation();
  const fix = useUserFix();
  const guidance = useAtomValue(guidanceAtom);
  const scene = {
    startPosition: area.spots.find(({ id }) => id === route?.spotIds[0]) ?? area.spots[0] ?? area.center,
    userPosition: fix,
    directionsPath: guidance && "path" in guidance ? guidance.path : undefined,
  };
  const isFollowing = isFollowingUser(area, cameraMode, scene);
  const canFollow = fix !== null && (guidance !== null || isOnAreaMap(area, fix));

  function showOverview(): void {
    if (scene.directionsPath) onCameraModeChange({ type: "automatic" });
    else onCameraModeChange({ type: "manual", focus: getFitFocus(area, getCorners(area.bounds)) });
  }

  return (
    <>
      <MapCanvas
        {...mapProps}
        focus={getGuideFocus(area, cameraMode, scene)}
        overlay={area.mapOverlay}
        hasBaseMap={isBaseMapAligned(area.countryCode)}
        lines={getLines(route, guidance)}
        userFix={fix}
        onGestureStart={() => onCameraModeChange({ type: "manual", focus: null })}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.controls, { bottom: mapProps.padding.bottom + SPACING.sm }]}>
        <IconButton
          variant="floating"
          icon="arrow-expand-all"
          size={20}
          label={t(scene.directionsPath ? "guide.showDirections" : "guide.showArea")}
          onPress={showOverview}
        />
        {canFollow && (
          <IconButton
            variant="floating"
            icon={isFollowing ? "crosshairs-gps" : "crosshairs"}
            color={isFollowing ? "navigationPath" : "onSurface"}
            label={t("guide.recenter")}
            onPress={() => onCameraModeChange({ type: "follow" })}
          />
        )}
        {area.mapOverlay?.credit ? <MapCredit credit={area.mapOverlay.credit} /> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    right: SCREEN_PADDING,
    // Leaves Google's logo, at the bottom left, uncovered.
    maxWidth: "72%",
    alignItems: "flex-end",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});

import type { ReactNode } from "react";
import { STOP_KIND_ICONS } from "@/constants/stop-kinds";
import type { TripStop } from "@/domain/trip/trip";
import { IconCircle } from "../layout/icon-circle";
import { Thumbnail } from "../layout/thumbnail";

const IMAGE_SIZE = 48;

interface Props {
  stop: TripStop;
}

export function StopImage({ stop }: Props): ReactNode {
  if (!stop.thumbnailUrl) return <IconCircle icon={STOP_KIND_ICONS[stop.kind]} size={IMAGE_SIZE} />;
  return <Thumbnail url={stop.thumbnailUrl} size={IMAGE_SIZE} />;
}

import type { ReactNode } from "react";
import { IconCircle } from "../layout/icon-circle";
import { Thumbnail } from "../layout/thumbnail";

interface Props {
  url: string | null;
  size?: number;
}

export function TrackThumbnail({ url, size = 52 }: Props): ReactNode {
  return url === null ? <IconCircle icon="headphones" size={size} /> : <Thumbnail url={url} size={size} />;
}

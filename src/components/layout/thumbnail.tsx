import type { ReactNode } from "react";
import { MediaImage } from "./media-image";

interface Props {
  url: string | number;
  size?: number;
}

export function Thumbnail({ url, size = 52 }: Props): ReactNode {
  return <MediaImage url={url} style={{ width: size, height: size, borderRadius: 8 }} />;
}

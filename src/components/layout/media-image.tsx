import { Image, type ImageStyle } from "expo-image";
import { useState, type ReactNode } from "react";
import type { StyleProp } from "react-native";
import { useColors } from "@/hooks/app/useColors";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useMediaUri } from "@/hooks/downloads/useMediaUri";

interface Props {
  /** An imported asset, or a media URL from the API. A downloaded file is used in place of its URL. */
  url: string | number;
  style: StyleProp<ImageStyle>;
}

export function MediaImage({ url, style }: Props): ReactNode {
  const uri = useMediaUri(typeof url === "string" ? url : undefined);
  const colors = useColors();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // expo-image does not retry, so a failed image is mounted again when the connection returns.
      key={hasFailed && isOnline ? "retry" : "initial"}
      onError={() => setHasFailed(true)}
      alt=""
      source={typeof url === "string" ? { uri } : url}
      recyclingKey={String(url)}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}

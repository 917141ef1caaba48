import { Image, type ImageStyle } from "expo-image";
import type { ReactNode } from "react";
import type { StyleProp } from "react-native";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";

interface Props {
  /** A media URL from the API, or the URI of a downloaded file. */
  url: string;
  style: StyleProp<ImageStyle>;
}

export function MediaImage({ url, style }: Props): ReactNode {
  const { api } = useServices();
  const colors = useColors();
  return (
    <Image
      alt=""
      source={{ uri: api.resolveMediaUrl(url) }}
      recyclingKey={url}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}

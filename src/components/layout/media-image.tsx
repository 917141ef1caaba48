import { Image, type ImageStyle } from "expo-image";
import type { ReactNode } from "react";
import type { StyleProp } from "react-native";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";

interface Props {
  /** A media URL from the API, the URI of a downloaded file, or an imported asset. */
  url: string | number;
  style: StyleProp<ImageStyle>;
}

export function MediaImage({ url, style }: Props): ReactNode {
  const { api } = useServices();
  const colors = useColors();
  return (
    <Image
      alt=""
      source={typeof url === "string" ? { uri: api.resolveMediaUrl(url) } : url}
      recyclingKey={String(url)}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import openRoadImage from "@/assets/images/open-road.jpg";
import coastImage from "@/assets/images/postcard-coast.jpg";
import templeImage from "@/assets/images/postcard-temple.jpg";
import { BORDER_RADIUS, FLOATING_SHADOW } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { MediaImage } from "../layout/media-image";

/** In drawing order. */
const POSTCARDS = [
  { image: coastImage, transform: [{ translateX: -66 }, { translateY: 20 }, { rotate: "-10deg" }, { scale: 0.9 }] },
  { image: templeImage, transform: [{ translateX: 66 }, { translateY: 20 }, { rotate: "10deg" }, { scale: 0.9 }] },
  { image: openRoadImage, transform: [] },
];

export function PostcardStack(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.stack}>
      {POSTCARDS.map(({ image, transform }, index) => (
        <View key={index} style={[styles.postcard, { backgroundColor: colors.onImage, transform }]}>
          <MediaImage url={image} style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 144, height: 200 },
  postcard: {
    position: "absolute",
    width: 144,
    height: 172,
    padding: 5,
    borderRadius: BORDER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  image: { flex: 1, borderRadius: 6 },
});

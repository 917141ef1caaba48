import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import openRoadImage from "@/assets/images/open-road.jpg";
import coastImage from "@/assets/images/postcard-coast.jpg";
import templeImage from "@/assets/images/postcard-temple.jpg";
import { Postcard } from "./postcard";

/** In drawing order. */
const POSTCARDS = [
  { image: coastImage, transform: [{ translateX: -66 }, { translateY: 20 }, { rotate: "-10deg" }, { scale: 0.9 }] },
  { image: templeImage, transform: [{ translateX: 66 }, { translateY: 20 }, { rotate: "10deg" }, { scale: 0.9 }] },
  { image: openRoadImage, transform: [] },
];

export function PostcardStack(): ReactNode {
  return (
    <View aria-hidden style={styles.stack}>
      {POSTCARDS.map(({ image, transform }, index) => (
        <Postcard key={index} url={image} style={[styles.postcard, { transform }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 144, height: 200 },
  postcard: { position: "absolute", width: 144, height: 172 },
});

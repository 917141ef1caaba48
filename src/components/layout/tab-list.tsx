import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

/** iOS has no trait for the roles `tab` and `tablist`. VoiceOver calls the children of a native `tabbar` view tabs. */
export function TabList(viewProps: ViewProps): ReactNode {
  return <View accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"} collapsable={false} {...viewProps} />;
}

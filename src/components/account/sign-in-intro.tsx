import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";

/** In a shorter window the icon would push the field under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

interface Props {
  icon: IconName;
  heading: string;
  message: string;
}

export function SignInIntro({ icon, heading, message }: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && <IconCircle icon={icon} size={56} />}
      <AppText variant="title" role="heading" style={styles.heading}>
        {heading}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  heading: { marginTop: SPACING.sm },
});

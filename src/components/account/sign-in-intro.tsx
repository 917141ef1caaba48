import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";

interface Props {
  icon: IconName;
  heading: string;
  message: string;
}

export function SignInIntro({ icon, heading, message }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} size={56} />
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

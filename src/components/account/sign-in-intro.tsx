import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import signInImage from "@/assets/images/sign-in.jpg";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useFontScale } from "@/hooks/app/useFontScale";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";
import { Logo } from "../layout/logo";

/** At the default text size. In a shorter window the cover would push the field under the keyboard. */
const MIN_WINDOW_HEIGHT_WITH_COVER = 760;

interface Props {
  heading: string;
  message: string;
}

export function SignInIntro({ heading, message }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasCover = height >= MIN_WINDOW_HEIGHT_WITH_COVER * fontScale;
  const logo = (
    <View style={styles.logo}>
      <Logo size={40} />
    </View>
  );
  const title = (
    <AppText
      variant="title"
      role="heading"
      color={hasCover ? "onImage" : "onSurface"}
      maxFontSizeMultiplier={1.6}
      style={styles.title}
    >
      {heading}
    </AppText>
  );

  return (
    <View style={styles.intro}>
      {hasCover ? (
        <CoverImage url={signInImage} header={logo} textPadding={SPACING.lg} style={styles.cover}>
          {title}
        </CoverImage>
      ) : (
        title
      )}
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.md, paddingBottom: SPACING.xs },
  cover: { minHeight: 196, borderRadius: BORDER_RADIUS },
  logo: { marginBottom: "auto", padding: SPACING.lg },
  title: { fontSize: 22, lineHeight: 28 },
});

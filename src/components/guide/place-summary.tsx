import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { IconButton } from "../form/icon-button";
import { AppText } from "../layout/app-text";

interface Props {
  leading: ReactNode;
  label: string | null;
  name: string;
  caption: string;
  onClose: () => void;
}

/** Names the selected pin. */
export function PlaceSummary({ leading, label, name, caption, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(name);

  return (
    <View style={styles.summary}>
      {!isNarrow && leading}
      <View style={styles.text}>
        {label ? (
          <AppText variant="label" color="tertiary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        ) : null}
        <AppText variant="section" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.7}>
          {name}
        </AppText>
        {caption ? (
          <AppText variant="caption" maxFontSizeMultiplier={1.7}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={styles.close}>
        <IconButton icon="close" size={20} color="onSurfaceVariant" label={t("common.close")} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 1 },
  close: { alignSelf: "flex-start", marginHorizontal: -SPACING.md },
});

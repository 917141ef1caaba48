import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useColors } from "@/hooks/app/useColors";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { IconButton } from "./icon-button";

const MAX_QUERY_LENGTH = 100;

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  placeholder: string;
}

export function SearchField({ query, onQueryChange, placeholder }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={query}
        onChangeText={onQueryChange}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={t("common.clearSearch")}
          onPress={() => onQueryChange("")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
});

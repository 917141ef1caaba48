import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { AppTextInput } from "./app-text-input";
import { IconButton } from "./icon-button";

const MAX_QUERY_LENGTH = 100;

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  placeholder: string;
}

export function SearchField({ query, onQueryChange, placeholder }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={query}
        onChangeText={onQueryChange}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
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
  input: { flex: 1, minWidth: 0, marginRight: SPACING.sm, fontSize: 15 },
});

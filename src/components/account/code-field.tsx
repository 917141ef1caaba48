import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/domain/account/sign-in-input";
import { useColors } from "@/hooks/app/useColors";
import { AppTextInput } from "../form/app-text-input";
import { ErrorText } from "../form/error-text";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";

interface Props {
  code: string;
  errorMessage?: string;
  onCodeChange: (code: string) => void;
}

/** One invisible input covers the digit cells, so that autofill and paste work as in any text field. */
export function CodeField({ code, errorMessage, onCodeChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const cellStyle = { borderColor: errorMessage ? colors.error : colors.outline };
  const activeCellStyle = { borderColor: errorMessage ? colors.error : colors.primary, borderWidth: 2 };

  return (
    <View style={styles.field}>
      <AppText variant="label">{t("account.signInForm.code")}</AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <Card key={index} style={[styles.cell, index === code.length ? activeCellStyle : cellStyle]}>
              <AppText variant="title" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </AppText>
            </Card>
          ))}
        </View>
        <AppTextInput
          aria-label={t("account.signInForm.code")}
          value={code}
          onChangeText={(text) => onCodeChange(extractSignInCode(text, code))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cells: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1, minHeight: 60, alignItems: "center", justifyContent: "center" },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});

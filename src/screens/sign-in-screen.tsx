import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppleSignIn } from "@/components/account/apple-sign-in";
import { CodeForm } from "@/components/account/code-form";
import { EmailForm } from "@/components/account/email-form";
import { LegalLinks } from "@/components/account/legal-links";
import { Card } from "@/components/layout/card";
import { IconList } from "@/components/layout/icon-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScrollContent } from "@/components/layout/scroll-content";
import { SPACING } from "@/constants/layout";
import type { ScreenProps } from "@/constants/routes";
import type { SentCode } from "@/hooks/account/useCodeRequest";
import { useSession } from "@/hooks/account/useSession";
import { useSnackbar } from "@/hooks/app/useSnackbar";

type Step = { kind: "email"; defaultEmail: string } | { kind: "code"; sentCode: SentCode };

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  // A code sent to an Apple account's address would open a separate account.
  const previousEmail = session.status === "expired" && !session.isAppleAccount ? session.email : null;
  const [step, setStep] = useState<Step>({ kind: "email", defaultEmail: previousEmail ?? "" });

  function showCodeStep(sentCode: SentCode): void {
    setStep({ kind: "code", sentCode });
  }

  function handleSignedIn(): void {
    showSnackbar({ text: t("account.signInForm.succeeded") });
    navigation.goBack();
  }

  return (
    <Screen hasMiniPlayer={false} header={<ScreenHeader title={t("account.signIn")} />}>
      {step.kind === "code" ? (
        <ScrollContent>
          <CodeForm
            sentCode={step.sentCode}
            onCodeSent={showCodeStep}
            onChangeEmail={() => setStep({ kind: "email", defaultEmail: step.sentCode.email })}
            onSignedIn={handleSignedIn}
          />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <EmailForm defaultEmail={step.defaultEmail} onCodeSent={showCodeStep} />
          <AppleSignIn onSignedIn={handleSignedIn} />
          <Card style={styles.benefits}>
            <IconList
              items={[
                { icon: "bag-suitcase-outline", text: t("account.signInForm.benefits.trips") },
                { icon: "ticket-confirmation-outline", text: t("account.signInForm.benefits.purchases") },
                { icon: "history", text: t("account.signInForm.benefits.history") },
              ]}
            />
          </Card>
          <LegalLinks />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

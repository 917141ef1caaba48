import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { createEmailSchema } from "@/domain/account/sign-in-input";
import { getSignInErrorMessage } from "@/hooks/account/sign-in-error";
import { useCodeRequest, type SentCode } from "@/hooks/account/useCodeRequest";
import { Button } from "../form/button";
import { ErrorText } from "../form/error-text";
import { TextField } from "../form/text-field";
import { SignInIntro } from "./sign-in-intro";

const MAX_EMAIL_LENGTH = 254;

interface Props {
  defaultEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: zodResolver(z.object({ email: createEmailSchema(t("account.signInErrors.invalidEmail")) })),
  });
  const codeRequest = useCodeRequest({ onSuccess: onCodeSent });

  function submitForm(): void {
    if (codeRequest.isPending) return;
    codeRequest.reset();
    void handleSubmit(({ email }) => codeRequest.mutate(email))();
  }

  return (
    <>
      <SignInIntro heading={t("account.signInForm.heading")} message={t("account.signInForm.message")} />
      <TextField
        control={control}
        name="email"
        label={t("account.signInForm.email")}
        placeholder={t("account.signInForm.emailPlaceholder")}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {codeRequest.error && <ErrorText message={getSignInErrorMessage(t, codeRequest.error)} />}
      <Button label={t("account.signInForm.sendCode")} isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
}

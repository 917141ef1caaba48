import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasErrorCode } from "@/api/errors";
import { SIGN_IN_CODE_LENGTH } from "@/domain/account/sign-in-input";
import { getSignInErrorMessage } from "@/hooks/account/sign-in-error";
import { useCodeRequest, type SentCode } from "@/hooks/account/useCodeRequest";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { Button } from "../form/button";
import { TextButton } from "../form/text-button";
import { CodeField } from "./code-field";
import { ResendCodeButton } from "./resend-code-button";
import { SignInIntro } from "./sign-in-intro";

interface Props {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeForm({ sentCode, onCodeSent, onChangeEmail, onSignedIn }: Props): ReactNode {
  const { email, expiresInSec, resendAtMs } = sentCode;
  const { t } = useTranslation();
  const { auth } = useServices();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState("");
  const [failure, setFailure] = useState<Error | "incomplete-code">();
  const errorMessage =
    failure === "incomplete-code"
      ? t("account.signInErrors.incompleteCode")
      : failure && getSignInErrorMessage(t, failure);

  function showError(error: Error): void {
    // An empty field can take a pasted or autofilled code.
    if (hasErrorCode(error, "code_incorrect")) setCode("");
    setFailure(error);
  }

  function handleCodeResent(newSentCode: SentCode): void {
    setCode("");
    setFailure(undefined);
    showSnackbar({ text: t("account.signInForm.resent") });
    onCodeSent(newSentCode);
  }

  const codeRequest = useCodeRequest({ onSuccess: handleCodeResent, onError: showError });
  const signIn = useMutation({ mutationFn: (fullCode: string) => auth.signInWithCode(email, fullCode) });

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) setFailure("incomplete-code");
    else signIn.mutate(submittedCode, { onSuccess: onSignedIn, onError: showError });
  }

  function handleCodeChange(newCode: string): void {
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    setFailure(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <>
      <SignInIntro
        heading={t("account.signInForm.codeHeading")}
        message={t("account.signInForm.codeMessage", { email, minutes: Math.round(expiresInSec / 60) })}
      />
      <CodeField code={code} errorMessage={errorMessage} onCodeChange={handleCodeChange} />
      <Button label={t("account.signIn")} isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      <View>
        <ResendCodeButton
          key={resendAtMs}
          resendAtMs={resendAtMs}
          isDisabled={codeRequest.isPending || signIn.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
        <TextButton label={t("account.signInForm.changeEmail")} isDisabled={signIn.isPending} onPress={onChangeEmail} />
      </View>
    </>
  );
}

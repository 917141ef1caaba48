import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { getSignInErrorMessage } from "@/hooks/account/sign-in-error";
import { usePlatformComponents } from "@/hooks/app/usePlatformComponents";
import { useServices } from "@/hooks/app/useServices";
import { ErrorText } from "../form/error-text";
import { LoadingIndicator } from "../status/loading-indicator";

interface Props {
  onSignedIn: () => void;
}

export function AppleSignIn({ onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { auth } = useServices();
  const { AppleButton } = usePlatformComponents();
  const signIn = useMutation({ mutationFn: auth.signInWithApple });
  if (!AppleButton) return null;

  function handleResult(isSignedIn: boolean): void {
    if (isSignedIn) onSignedIn();
  }

  function startSignIn(): void {
    if (!signIn.isPending) signIn.mutate(undefined, { onSuccess: handleResult });
  }

  return (
    <>
      <AppleButton isDark={dark} onPress={startSignIn} />
      {signIn.isPending && <LoadingIndicator />}
      {signIn.error && <ErrorText message={getSignInErrorMessage(t, signIn.error)} />}
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { Banner } from "../status/banner";

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const { status } = useSession();
  const isOnline = useIsOnline();
  if (status === "signed-in" || !isOnline) return null;

  return (
    <Banner
      tone={status === "expired" ? "warning" : "info"}
      icon="cloud-upload-outline"
      message={t(`trips.signInPrompts.${status}`)}
      action={signInAction}
    />
  );
}

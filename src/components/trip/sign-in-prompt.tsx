import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/account/useSession";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { Banner } from "../status/banner";

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = useSession();
  const isOnline = useIsOnline();
  if (status === "signed-in" || !isOnline) return null;

  return (
    <Banner
      tone={status === "expired" ? "warning" : "info"}
      icon="cloud-upload-outline"
      message={t(`trips.signInPrompts.${status}`)}
      action={{ label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") }}
    />
  );
}

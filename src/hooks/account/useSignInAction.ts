import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../app/useAppNavigation";

export function useSignInAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") };
}

import { useTranslation } from "react-i18next";
import { NetworkError } from "@/api/errors";
import { InsufficientSpaceError } from "@/domain/download/free-space";
import { formatBytes } from "@/utils/format";
import { useServices } from "./useServices";
import { useSnackbar } from "./useSnackbar";

/** For event handlers: a failure of `action` is shown to the user and reported. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const showSnackbar = useSnackbar();

  function getErrorText(error: unknown): string {
    if (error instanceof InsufficientSpaceError) {
      return t("downloads.messages.space", { size: formatBytes(t, error.missingBytes) });
    }
    return t(error instanceof NetworkError ? "common.needsConnectionMessage" : "common.errorMessage");
  }

  return (action) => {
    action.catch((error: unknown) => {
      reportError(error);
      showSnackbar({ text: getErrorText(error) });
    });
  };
}

import { useTranslation } from "react-i18next";
import { getErrorText } from "./error-text";
import { useServices } from "./useServices";
import { useSnackbar } from "./useSnackbar";

/** For event handlers: a failure of `action` is shown to the user and reported. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const showSnackbar = useSnackbar();

  return (action) => {
    action.catch((error: unknown) => {
      reportError(error);
      showSnackbar({ text: getErrorText(t, error) });
    });
  };
}

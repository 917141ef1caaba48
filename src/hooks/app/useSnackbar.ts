import { useSetAtom } from "jotai";
import { snackbarAtom, type SnackbarMessage } from "@/atoms/snackbar-atom";

export function useSnackbar(): (message: SnackbarMessage) => void {
  return useSetAtom(snackbarAtom);
}

import { atom } from "jotai";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const snackbarAtom = atom<SnackbarMessage | null>(null);

/** True while the focused screen has an open sheet. */
export const isSnackbarCoveredAtom = atom(false);

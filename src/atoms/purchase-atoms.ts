import { atom } from "jotai";

/** A purchase outlives the Membership screen that started it. */
export const isPurchasingAtom = atom(false);

/** True while the current user has paid for something that the server has not recorded yet. */
export const hasPendingReceiptAtom = atom(false);

/** The action that opened Membership, to run once its content is unlocked. */
export const unlockRequestAtom = atom<{ onUnlocked?: () => void } | null>(null);

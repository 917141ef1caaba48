import { atom } from "jotai";

/** For display only. Never skip a request because of it: the request's result is what decides. */
export const isOnlineAtom = atom(true);

import { atom } from "jotai";
import { getDefaultSettings } from "@/domain/settings";

export const settingsAtom = atom(getDefaultSettings({ languageCode: null, regionCode: null, usesMiles: false }));

export const languageAtom = atom((get) => get(settingsAtom).language);

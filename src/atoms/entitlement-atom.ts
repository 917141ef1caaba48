import { atom } from "jotai";
import type { CachedEntitlement } from "@/domain/access/access";

export const entitlementAtom = atom<CachedEntitlement | null>(null);

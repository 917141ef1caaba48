import { useAtomValue } from "jotai";
import { sessionAtom } from "@/atoms/session-atom";
import type { Session } from "@/domain/account/session";

export function useSession(): Session {
  return useAtomValue(sessionAtom);
}

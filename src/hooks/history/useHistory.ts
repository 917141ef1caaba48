import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import type { HistoryEntry } from "@/api/types";
import { ownerIdAtom } from "@/atoms/session-atom";
import { QUERY_KEYS } from "@/constants/query-keys";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";

/** Returns the local entries at once, and again when a sync has added to them. */
export function useHistory(): UseInfiniteQueryResult<HistoryEntry[]> {
  const { history, reportError } = useServices();
  const ownerId = useAtomValue(ownerIdAtom);

  useEffect(() => {
    history.syncHistory().catch(reportError);
  }, [history, reportError]);

  return usePagedQuery({
    queryKey: QUERY_KEYS.history(ownerId),
    fetchPage: (cursor) => history.listEntries(ownerId, cursor),
    getItems: (page) => page.entries,
  });
}

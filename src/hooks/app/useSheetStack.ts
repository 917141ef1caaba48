import { atom, useAtom, useAtomValue } from "jotai";
import { createContext, use, useEffect, useId } from "react";

/** Holds the ids of the open sheets of the nearest `SheetHost`, from bottom to top. */
export const SheetStackContext = createContext(atom<string[]>([]));

/** Keeps the calling sheet in its host's stack while it is mounted. */
export function useSheetStack(): { isCovered: boolean } {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useAtom(use(SheetStackContext));

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

export function useHasOpenSheet(): boolean {
  return useAtomValue(use(SheetStackContext)).length > 0;
}

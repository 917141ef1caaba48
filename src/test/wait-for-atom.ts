import type { Atom, Store } from "jotai";

/** Resolves with the first value of `atom` that satisfies `predicate`, starting with the current one. */
export function waitForAtom<Value>(store: Store, atom: Atom<Value>, predicate: (value: Value) => boolean) {
  return new Promise<Value>((resolve) => {
    const unsubscribe = store.sub(atom, checkValue);
    function checkValue() {
      const value = store.get(atom);
      if (!predicate(value)) return;
      unsubscribe();
      resolve(value);
    }
    checkValue();
  });
}

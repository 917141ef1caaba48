import { createEmitter } from "@/utils/subscription";

export function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: changes.subscribe,
    setActive(value: boolean) {
      isActive = value;
      changes.emit(value);
    },
  };
}

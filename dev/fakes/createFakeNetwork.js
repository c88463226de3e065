import { createEmitter } from "./createEmitter";

export function createFakeNetwork({ isOnline = true } = {}) {
  const changes = createEmitter();
  return {
    subscribe(onChange) {
      onChange(isOnline);
      return changes.subscribe(onChange);
    },
    emitChange: changes.emit,
  };
}

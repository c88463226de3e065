import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lockCount = 0;

export const keepAwake = {
  acquireLock() {
    // The screen stays on until every tag is released.
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    activateKeepAwakeAsync(tag);
    return () => {
      deactivateKeepAwake(tag);
    };
  },
};

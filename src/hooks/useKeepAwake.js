import { useEffect } from "react";

import { useServices } from "../context/ServicesContext";

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
}

import { backButton } from "./backButton";
import { clipboard } from "./clipboard";
import { createFiles } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { locale } from "./locale";
import { locationSource } from "./location";
import { createMap } from "./map";
import { createNetwork } from "./network";
import { share } from "./share";
import { createStorage } from "./storage";

/** Creates the native adapters that docs/services.md describes. */
export function createNativeServices() {
  return {
    map: createMap(),
    locationSource,
    files: createFiles(),
    share,
    storage: createStorage(),
    network: createNetwork(),
    clipboard,
    haptics,
    keepAwake,
    backButton,
    locale,
  };
}

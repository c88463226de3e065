import { registerRootComponent } from "expo";
import { useState } from "react";

import { App } from "./src/App";
import { StaticAdBanner } from "./src/components/StaticAdBanner";
import { createNativeServices } from "./src/services";

function Root() {
  // Created per mount: Android mounts a new root, with its own launch file, for each activity.
  const [services] = useState(() => ({ ...createNativeServices(), AdBanner: StaticAdBanner }));
  return <App services={services} />;
}

registerRootComponent(Root);

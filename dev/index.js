import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { createPreviewServices } from "./preview/createPreviewServices";
import { DevPanel } from "./preview/DevPanel";

/** A narrower window, such as the panel's own frame, shows only the app. */
const MIN_PANEL_WIDTH = 900;

const scenarioParameter = new URLSearchParams(window.location.search).get("scenario");
const scenarioNames = scenarioParameter ? scenarioParameter.split(",") : [];

if (window.innerWidth >= MIN_PANEL_WIDTH) {
  registerRootComponent(() => <DevPanel initialScenarioNames={scenarioNames} />);
} else {
  const services = createPreviewServices(scenarioNames);
  registerRootComponent(() => <App services={services} />);
}

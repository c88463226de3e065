import { SAMPLE_MARKERS } from "../../dev/sampleMarkers";
import { createMarker, offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import { advanceTime, pressControl } from "../support/userActions";

const mockOnScreenRender = jest.fn();

/** Wraps a screen in React's Profiler, which reports a render of anything inside it. */
function mockProfiledScreen(modulePath, screenName) {
  const { Profiler } = require("react");
  const Screen = jest.requireActual(modulePath)[screenName];
  return {
    [screenName]: (props) => (
      <Profiler id={screenName} onRender={(id) => mockOnScreenRender(id)}>
        <Screen {...props} />
      </Profiler>
    ),
  };
}

jest.mock("../../src/features/map/MapScreen", () =>
  mockProfiledScreen("../../src/features/map/MapScreen", "MapScreen"),
);
jest.mock("../../src/features/markers/MarkersScreen", () =>
  mockProfiledScreen("../../src/features/markers/MarkersScreen", "MarkersScreen"),
);
jest.mock("../../src/features/settings/SettingsScreen", () =>
  mockProfiledScreen("../../src/features/settings/SettingsScreen", "SettingsScreen"),
);

/** Mounts every tab and shows `tabName`. Resolves to what renders during `emitEvent`. */
async function recordRenders(tabName, emitEvent, markers = SAMPLE_MARKERS) {
  const app = await renderApp({ markers, settings: { rings: [] } });
  await app.emitFix();
  await app.emitHeading();
  await pressControl("Settings", "Markers", "Map", tabName);
  await advanceTime(1000);
  mockOnScreenRender.mockClear();
  app.map.onMarkerRender.mockClear();
  await emitEvent(app);
  return {
    screenNames: [...new Set(mockOnScreenRender.mock.calls.flat())],
    markerLabels: [...new Set(app.map.onMarkerRender.mock.calls.flat())],
  };
}

const emitTurn = (app) => app.emitHeading({ headingDeg: 120 });
const emitStep = (app) => app.emitFix(offsetFromAthens(1));

test("a heading renders no marker view", async () => {
  expect(await recordRenders("Map", emitTurn)).toEqual({
    screenNames: ["MapScreen"],
    markerLabels: [],
  });
});

test("a heading renders no list row", async () => {
  expect((await recordRenders("Markers", emitTurn)).screenNames).toEqual([]);
});

test("a fix renders no marker view but the user's dot", async () => {
  expect((await recordRenders("Map", emitStep)).markerLabels).toEqual(["Your position"]);
});

test("a fix renders no cluster", async () => {
  const markers = Array.from({ length: 150 }, (_, index) => createMarker(`P${index}`));
  expect((await recordRenders("Map", emitStep, markers)).markerLabels).toEqual(["Your position"]);
});

test.each([
  ["Map", ["MapScreen"]],
  ["Markers", ["MarkersScreen"]],
  ["Settings", []],
])("a fix on the %s tab renders nothing on a hidden tab", async (tabName, expected) => {
  expect((await recordRenders(tabName, emitStep)).screenNames).toEqual(expected);
});

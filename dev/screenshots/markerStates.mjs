// Each state is [scenario, steps]. The steps receive the driver of driver.mjs.

/** Returns steps that open the Markers tab, press each control in turn, then run `finish`. */
function pressInList(controls, finish) {
  return async (driver) => {
    await driver.openMarkers();
    for (const control of controls) await driver.press(...[control].flat());
    await finish?.(driver);
  };
}

function fillFields(fields, finish) {
  return async (driver) => {
    for (const [key, text] of Object.entries(fields)) await driver.fill(key, text, { unit: "m" });
    await finish?.(driver);
  };
}

function selectCorners(action) {
  return pressInList([], async (driver) => {
    await driver.longPress("markers.editMarker", { title: "K1" });
    await driver.press("K2");
    await driver.press("K3");
    if (action) await driver.press(action);
  });
}

async function swipeRow(driver) {
  const box = await driver.findControl("markers.editMarker", { title: "K2" }).boundingBox();
  const y = box.y + box.height / 2;
  await driver.page.mouse.move(box.x + 150, y);
  await driver.page.mouse.down();
  await driver.wait(150);
  await driver.page.mouse.move(box.x + 10, y, { steps: 8 });
  await driver.page.mouse.up();
}

const EDIT_K3 = ["markers.editMarker", { title: "K3" }];

export const MARKER_STATES = {
  "markers-empty": ["empty", pressInList([])],
  markers: ["sample", pressInList([])],
  "markers-no-position": ["sample,denied", pressInList([])],
  "markers-no-match": ["sample", pressInList([], fillFields({ "markers.search": "gate" }))],
  "markers-sort": ["sample", pressInList(["sort.title"])],
  "markers-swipe": ["sample", pressInList([], swipeRow)],
  "markers-selection": ["sample", selectCorners()],
  "markers-move": ["sample", selectCorners("selection.move")],
  "markers-undo": ["sample", selectCorners("common.delete")],
  "markers-group-menu": ["sample", pressInList(["Wells", "groups.menu"])],
  "markers-group-rename": ["sample", pressInList(["Wells", "groups.menu", "groups.rename"])],
  "markers-recovered": ["damaged", pressInList([])],
  "markers-full": ["full", pressInList([])],
  "editor-new": ["empty", pressInList(["markers.add"])],
  "editor-edit": ["sample", pressInList([EDIT_K3])],
  "editor-poor-fix": ["sample,poor", (driver) => driver.press("map.addHere")],
  "editor-errors-wgs84": [
    "empty",
    pressInList(
      ["markers.add"],
      fillFields({
        "editor.note": "x".repeat(1001),
        "editor.axes.lat.label": "95",
        "editor.axes.lon.label": "east",
      }),
    ),
  ],
  "editor-errors-egsa87": [
    "sample",
    pressInList(
      ["markers.add"],
      fillFields(
        {
          "editor.axes.easting.label": "47600",
          "editor.axes.northing.label": "420377.5",
          "editor.elevation": "high",
        },
        (driver) => driver.scrollTo("editor.elevationInvalid"),
      ),
    ),
  ],
  "editor-averaging": [
    "sample,noisy",
    pressInList(["markers.add", "editor.average"], (driver) => driver.wait(14_000)),
  ],
  "editor-averaging-paused": ["sample,poor", pressInList(["markers.add", "editor.average"])],
  "editor-offset": [
    "sample",
    async (driver) => {
      await driver.pressPin("K3");
      await driver.press("callout.offset");
      await fillFields({ "offset.bearing": "135", "offset.distance": "12,5" })(driver);
    },
  ],
  "editor-unsaved": [
    "sample",
    pressInList(
      [EDIT_K3],
      fillFields({ "editor.title": "K3a" }, (driver) => driver.press("common.close")),
    ),
  ],
  "editor-delete": ["sample", pressInList([EDIT_K3, "common.delete"])],
  "editor-save-failed": ["sample,diskFull", pressInList([EDIT_K3, "common.save"])],
};

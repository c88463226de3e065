import { pickFile } from "../browser/previewBrowser.mjs";

const LONG_PRESS_DURATION_MS = 700;

/** User actions on the preview. A control is named by its translation key, or by literal text. */
export function createDriver(page, t) {
  page.setDefaultTimeout(15_000);

  function findControl(key, values) {
    const name = t(key, values);
    const controls = ["button", "radio", "checkbox", "tab"].map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    return controls.reduce((all, locator) => all.or(locator)).last();
  }

  const driver = {
    page,
    findControl,
    wait: (durationMs) => page.waitForTimeout(durationMs),
    press: (key, values) => findControl(key, values).click(),
    pressDisabled: (key) => findControl(key).click({ force: true }),
    longPress: (key, values) => findControl(key, values).click({ delay: LONG_PRESS_DURATION_MS }),
    fill: (key, text, values) =>
      page.getByRole("textbox", { name: t(key, values), exact: true }).fill(text),
    scrollTo: (key, values) => page.getByText(t(key, values)).last().scrollIntoViewIfNeeded(),
    /** Dispatches the click, because on a small screen a card may cover the pin. */
    pressPin: (title) =>
      page.getByTestId("map").getByLabel(title, { exact: true }).dispatchEvent("click"),

    async openMarkers() {
      await driver.press("tabs.markers");
    },

    async changeSetting(key) {
      await driver.press("tabs.settings");
      await driver.press(key);
      await driver.press("tabs.map");
    },

    /** `content` is a string or a Buffer. */
    async importFile(name, content) {
      await driver.openMarkers();
      await driver.press("import.title");
      const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
      await pickFile(page, () => driver.press("import.pickFile"), file);
      await driver.wait(600);
    },
  };
  return driver;
}

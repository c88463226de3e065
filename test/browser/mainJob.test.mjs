import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import { pickFile, startPreviewBrowser } from "../../dev/browser/previewBrowser.mjs";

const POINT_LIST = {
  name: "Parcel.csv",
  mimeType: "text/csv",
  buffer: Buffer.from("Point,E,N\nK1,475905.000,4203755.000\nK2,475929.000,4203773.000\n"),
};

test("imports a point list, measures, exports, and keeps the markers after a reload", async (context) => {
  const preview = await startPreviewBrowser();
  context.after(preview.close);
  const { page, errors } = await preview.openPage("standing", { locale: "en" });
  const pressControl = (role, name) => page.getByRole(role, { name, exact: true }).click();

  await pressControl("button", "Continue");
  await page.getByText("φ 37.983800°").waitFor();

  await pressControl("tab", "Markers");
  await pressControl("button", "Import");
  await pickFile(page, () => pressControl("button", "Choose a file"), POINT_LIST);
  await pressControl("button", "Add 2 markers");

  await pressControl("tab", "Map");
  await pressControl("button", "Measure");
  await pressControl("radio", "Two points");
  await page.getByLabel("K1", { exact: true }).click();
  await page.getByLabel("K2", { exact: true }).click();
  await page.getByTestId("measure-card").getByText("30 m").waitFor();

  await page.reload();
  await pressControl("tab", "Markers");
  await pressControl("button", "Export");
  const downloadPromise = page.waitForEvent("download");
  await pressControl("button", "EGSA87 point list");
  const exportedText = fs.readFileSync(await (await downloadPromise).path(), "utf8");

  assert.deepEqual(exportedText.trim().split(/\r?\n/), [
    "title;E;N;elevation;note",
    "K1;475905,000;4203755,000;;",
    "K2;475929,000;4203773,000;;",
  ]);
  assert.deepEqual(errors, []);
});

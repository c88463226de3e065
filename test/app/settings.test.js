import { screen } from "@testing-library/react-native";

import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { renderApp } from "../support/renderApp";
import { getControl, pressControl } from "../support/userActions";

test("follows the system's language", async () => {
  await renderApp({ locale: { getLanguageCodes: () => ["de", "el", "en"] } });
  expect(getControl("Ρυθμίσεις")).toBeOnTheScreen();
});

test("overrides the language", async () => {
  await renderApp();
  await pressControl("Settings", "Ελληνικά");
  expect(screen.getByText("Μονάδες")).toBeOnTheScreen();
});

test("overrides the theme", async () => {
  await renderApp();
  await pressControl("Settings", "Dark");
  expect(screen.getByText("Units")).toHaveStyle({ color: "#f8fafc" });
});

test("keeps a setting after a restart", async () => {
  const app = await renderApp();
  await pressControl("Settings", "Imperial");
  await app.restart();
  await pressControl("Settings");
  expect(getControl("Imperial")).toBeChecked();
});

test("steps the speed limit in the chosen units", async () => {
  await renderApp({ settings: { units: "imperial" } });
  await pressControl("Settings", "Raise the speed limit");
  expect(screen.getByText("15 mph")).toBeOnTheScreen();
});

test("shows the intro only once", async () => {
  const app = await renderApp({ storage: createFakeStorage() });
  await pressControl("Continue");
  await app.restart();
  expect(getControl("Measure")).toBeOnTheScreen();
});

test("applies a setting that cannot be stored, and says so", async () => {
  const app = await renderApp();
  app.storage.primary.isFailing = true;
  await pressControl("Settings", "Imperial");
  expect(getControl("Imperial")).toBeChecked();
  expect(screen.getByText(/^Could not save this setting/)).toBeOnTheScreen();
});

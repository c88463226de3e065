import { proposeTitle } from "../../../src/features/editor/proposeTitle";

test.each([
  [[], "Point 1"],
  [["K3"], "K4"],
  [["Σ009"], "Σ010"],
  [["17"], "18"],
  [["K3", "Well"], "K4"],
  [["K4", "K3"], "K5"],
])("after %j proposes %s", (titles, expected) => {
  const markers = titles.map((title) => ({ title }));
  expect(proposeTitle(markers, "Point")).toBe(expected);
});

import { foldText } from "../../../src/formats/foldText";

test.each([
  ["lowers ASCII letters", "Well K1", "well k1"],
  ["removes Greek accents", "Πηγή Αΐ", "πηγη αι"],
  ["writes final sigma as σ", "ΟΔΟΣ οδός", "οδοσ οδοσ"],
  ["removes Latin accents", "Café", "cafe"],
  ["removes combining accents", "Cafe\u0301", "cafe"],
  ["keeps emoji", "📍 Ά", "📍 α"],
])("%s", (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ isLoaded: () => true }));
// FlashList 2.0.2 ships a Jest setup that fails, so this gives its layout fixed sizes instead.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

setUpTests();

// A phone has no Buffer. With one, @exodus/bytes takes Expo's UTF-8 TextDecoder for Node's own.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding.js");
globalThis.Buffer = nodeBuffer;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 9, 30) });
  jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});

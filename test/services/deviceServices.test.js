import { getStringAsync, setStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";
import { activeTags } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { BackHandler } from "react-native";

import { backButton } from "../../src/services/backButton";
import { clipboard } from "../../src/services/clipboard";
import { haptics } from "../../src/services/haptics";
import { keepAwake } from "../../src/services/keepAwake";
import { locale } from "../../src/services/locale";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Heavy: "heavy" },
}));
jest.mock("expo-keep-awake", () => {
  const tags = new Set();
  return {
    activeTags: tags,
    activateKeepAwakeAsync: async (tag) => tags.add(tag),
    deactivateKeepAwake: async (tag) => tags.delete(tag),
  };
});
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

describe("clipboard", () => {
  test("reads text", async () => {
    getStringAsync.mockResolvedValue("476000 4202000");
    expect(await clipboard.getText()).toBe("476000 4202000");
  });

  test("writes text", async () => {
    await clipboard.setText("476000 4202000");
    expect(setStringAsync).toHaveBeenCalledWith("476000 4202000");
  });
});

test("haptics plays one heavy impact", () => {
  haptics.playPulse();
  expect(impactAsync.mock.calls).toEqual([["heavy"]]);
});

describe("keepAwake", () => {
  beforeEach(() => activeTags.clear());

  test("lets the screen sleep after the release", () => {
    keepAwake.acquireLock()();
    expect(activeTags.size).toBe(0);
  });

  test("keeps the screen on while another lock is held", () => {
    keepAwake.acquireLock();
    keepAwake.acquireLock()();
    expect(activeTags.size).toBe(1);
  });
});

describe("backButton", () => {
  const removeListener = jest.fn();

  beforeEach(() => {
    jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove: removeListener });
  });

  test("lets the listener consume a press", () => {
    backButton.subscribe(() => true);
    const [eventName, listener] = BackHandler.addEventListener.mock.lastCall;
    expect([eventName, listener()]).toEqual(["hardwareBackPress", true]);
  });

  test("removes the listener", () => {
    backButton.subscribe(() => true)();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

test("locale lists the known language codes in order of preference", () => {
  getLocales.mockReturnValue(["el", null, "en"].map((languageCode) => ({ languageCode })));
  expect(locale.getLanguageCodes()).toEqual(["el", "en"]);
});

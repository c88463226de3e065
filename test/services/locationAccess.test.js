import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import { locationSource } from "../../src/services/location";
import { testOnAndroid, testOnIos } from "./platform";

jest.mock("expo-location", () => require("./mocks/expoLocation"));

const PRECISE = Platform.select({
  android: { status: "granted", android: { accuracy: "fine" } },
  ios: { status: "granted", ios: { accuracy: "full" } },
});
const APPROXIMATE = Platform.select({
  android: { status: "granted", android: { accuracy: "coarse" } },
  ios: { status: "granted", ios: { accuracy: "reduced" } },
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, "openSettings").mockResolvedValue();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe("getAccess", () => {
  test.each([
    ["undetermined", { status: "undetermined" }],
    ["denied", { status: "denied" }],
    ["approximate", APPROXIMATE],
    ["granted", PRECISE],
  ])("reports %s", async (access, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    expect(await locationSource.getAccess()).toBe(access);
  });

  test("reports servicesOff, which iOS presents as a denied permission", async () => {
    const permission = Platform.select({ android: PRECISE, ios: { status: "denied" } });
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await locationSource.getAccess()).toBe("servicesOff");
  });
});

test("requestAccess resolves to the access after the prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Location.requestForegroundPermissionsAsync.mockImplementationOnce(async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
  });
  expect(await locationSource.requestAccess()).toBe("granted");
});

describe("openSettings", () => {
  test.each(["denied", "approximate"])("opens the app's settings for %s", async (access) => {
    await locationSource.openSettings(access);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("shows the prompt for undetermined", async () => {
    await locationSource.openSettings("undetermined");
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  testOnIos("opens the settings for servicesOff", async () => {
    await locationSource.openSettings("servicesOff");
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  testOnAndroid("shows the location dialog for servicesOff", async () => {
    Location.enableNetworkProviderAsync.mockResolvedValue();
    await locationSource.openSettings("servicesOff");
    expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
  });

  testOnAndroid("resolves when the user declines the location dialog", async () => {
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error("Unsatisfied settings"));
    await expect(locationSource.openSettings("servicesOff")).resolves.toBeUndefined();
  });
});

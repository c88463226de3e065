import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { useEffect } from "react";
import { nativeMap } from "react-native-maps";

import { createMap } from "../../src/services/map";
import { testOnAndroid, testOnIos } from "./platform";
import { emitMapEvent, getNativeView, renderMap, renderReadyMap } from "./renderMap";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("react-native-maps", () => require("./mocks/reactNativeMaps"));

const getMapProps = () => getNativeView("NativeMap").props;

function createPressEvent(action) {
  return { nativeEvent: { action, coordinate: { latitude: 37.9838, longitude: 23.7275 } } };
}

describe("availability", () => {
  testOnAndroid("is unavailable without a Maps key", () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;
    expect(createMap().isAvailable).toBe(false);
  });

  testOnAndroid("is available with a Maps key", () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = true;
    expect(createMap().isAvailable).toBe(true);
  });

  testOnIos("is available without a Maps key", () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;
    expect(createMap().isAvailable).toBe(true);
  });
});

describe("appearance", () => {
  test.each([
    ["normal", "standard"],
    ["hybrid", "hybrid"],
  ])("passes map type %s as %s", (mapType, nativeMapType) => {
    renderMap({ mapType });
    expect(getMapProps().mapType).toBe(nativeMapType);
  });

  test("stays north-up and flat", () => {
    renderMap();
    expect(getMapProps()).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
  });

  test("shows none of the platform's controls", () => {
    renderMap();
    expect(getMapProps()).toMatchObject({
      toolbarEnabled: false,
      zoomControlEnabled: false,
      showsCompass: false,
      showsMyLocationButton: false,
    });
  });

  testOnIos("turns dark through userInterfaceStyle", () => {
    renderMap().setProps({ isDark: true });
    expect(getMapProps().userInterfaceStyle).toBe("dark");
  });

  testOnAndroid("turns dark through a custom style, which can change after creation", () => {
    renderMap().setProps({ isDark: true });
    expect(getMapProps().customMapStyle).not.toHaveLength(0);
  });

  testOnAndroid("turns light again through an empty style, since Android ignores null", () => {
    renderMap({ isDark: true }).setProps({ isDark: false });
    expect(getMapProps()).toMatchObject({ customMapStyle: [], userInterfaceStyle: "light" });
  });

  test("leaves touches to the parent when it is not interactive", () => {
    renderMap({ isInteractive: false, testID: "map" });
    expect(screen.getByTestId("map")).toHaveStyle({ pointerEvents: "none" });
  });
});

describe("gestures", () => {
  test("reports the position of a press", async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });
    await emitMapEvent("onPress", createPressEvent("press"));
    expect(onPress.mock.calls).toEqual([[{ lat: 37.9838, lon: 23.7275 }]]);
  });

  test.each(["marker-press", "polygon-press"])("ignores a bubbled %s", async (action) => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });
    await emitMapEvent("onPress", createPressEvent(action));
    expect(onPress).not.toHaveBeenCalled();
  });

  test("lets neither markers nor points of interest take over a press", () => {
    renderMap();
    expect(getMapProps()).toMatchObject({ moveOnMarkerPress: false, poiClickEnabled: false });
  });

  test("reports the position of a long press", async () => {
    const onLongPress = jest.fn();
    await renderReadyMap({ onLongPress });
    await emitMapEvent("onLongPress", createPressEvent("long-press"));
    expect(onLongPress).toHaveBeenCalledWith({ lat: 37.9838, lon: 23.7275 });
  });

  test("reports a drag as a pan", async () => {
    const onPan = jest.fn();
    await renderReadyMap({ onPan });
    await emitMapEvent("onPanDrag", createPressEvent());
    expect(onPan).toHaveBeenCalledTimes(1);
  });
});

describe("region", () => {
  test("reports the visible region once the map is ready", async () => {
    const onRegionChange = jest.fn();
    await renderReadyMap({ onRegionChange });
    expect(onRegionChange.mock.calls).toEqual([[{ lat: 38, lon: 24, latDelta: 10, lonDelta: 6 }]]);
  });

  test("reports the first region across the antimeridian", async () => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange });
    nativeMap.getMapBoundaries.mockResolvedValue({
      northEast: { latitude: 1, longitude: -170 },
      southWest: { latitude: -1, longitude: 174 },
    });
    await emitMapEvent("onMapReady");
    expect(onRegionChange).toHaveBeenCalledWith({ lat: 0, lon: -178, latDelta: 2, lonDelta: 16 });
  });

  test("reports the region where the camera comes to rest", async () => {
    const onRegionChange = jest.fn();
    await renderReadyMap({ onRegionChange });
    const nativeRegion = { latitude: 40, longitude: 22, latitudeDelta: 2, longitudeDelta: 1 };
    await emitMapEvent("onRegionChangeComplete", nativeRegion);
    expect(onRegionChange).toHaveBeenLastCalledWith({ lat: 40, lon: 22, latDelta: 2, lonDelta: 1 });
  });

  test("corrects Android's negative span across the antimeridian", async () => {
    const onRegionChange = jest.fn();
    await renderReadyMap({ onRegionChange });
    const nativeRegion = { latitude: 0, longitude: 179, latitudeDelta: 2, longitudeDelta: -350 };
    await emitMapEvent("onRegionChangeComplete", nativeRegion);
    expect(onRegionChange.mock.lastCall[0].lonDelta).toBe(10);
  });
});

describe("children", () => {
  function MountProbe({ onMount }) {
    useEffect(() => void onMount(), [onMount]);
    return null;
  }

  test("mounts them once when the map becomes ready", async () => {
    const onMount = jest.fn();
    await renderReadyMap({ children: <MountProbe onMount={onMount} /> });
    expect(onMount).toHaveBeenCalledTimes(1);
  });

  test("remounts them when a reattached map is ready again", async () => {
    const onMount = jest.fn();
    await renderReadyMap({ children: <MountProbe onMount={onMount} /> });
    await emitMapEvent("onMapReady");
    expect(onMount).toHaveBeenCalledTimes(2);
  });
});

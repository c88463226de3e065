import { fileContents, Paths, resetFileSystem } from "expo-file-system";
import { nativeMap } from "react-native-maps";

import { emitMapEvent, renderMap, renderReadyMap } from "./renderMap";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("react-native-maps", () => require("./mocks/reactNativeMaps"));

const REGION = { lat: 40, lon: 22, latDelta: 0.002, lonDelta: 0.001 };
const NATIVE_REGION = { latitude: 40, longitude: 22, latitudeDelta: 0.002, longitudeDelta: 0.001 };
const POSITION = { lat: 41, lon: 23 };
const COORDINATE = { latitude: 41, longitude: 23 };

const getAnimatedRegions = () => nativeMap.animateToRegion.mock.calls.map(([region]) => region);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  resetFileSystem();
});

describe("a ready map", () => {
  test("does not move without a command", async () => {
    await renderReadyMap();
    expect(getAnimatedRegions()).toEqual([]);
  });

  test("animates to a region", async () => {
    const { ref } = await renderReadyMap();
    ref.current.showRegion(REGION);
    expect(getAnimatedRegions()).toEqual([NATIVE_REGION]);
  });

  test("limits a span to what the native maps accept", async () => {
    const { ref } = await renderReadyMap();
    ref.current.showRegion({ lat: 0, lon: 0, latDelta: 200, lonDelta: 400 });
    expect(getAnimatedRegions()).toMatchObject([{ latitudeDelta: 170, longitudeDelta: 350 }]);
  });

  test("centres with a camera that has no zoom", async () => {
    const { ref } = await renderReadyMap();
    ref.current.centerOn(POSITION);
    expect(nativeMap.animateCamera.mock.lastCall[0]).toEqual({ center: COORDINATE });
  });

  test("completes a running zoom when it centres", async () => {
    const { ref } = await renderReadyMap();
    ref.current.showRegion(REGION);
    jest.advanceTimersByTime(100);
    ref.current.centerOn(POSITION);
    expect(getAnimatedRegions().at(-1)).toEqual({ ...NATIVE_REGION, ...COORDINATE });
  });

  test("does not restore a finished zoom when it centres", async () => {
    const { ref } = await renderReadyMap();
    ref.current.showRegion(REGION);
    jest.advanceTimersByTime(1000);
    ref.current.centerOn(POSITION);
    expect(getAnimatedRegions()).toEqual([NATIVE_REGION]);
  });

  test("does not repeat a command when it is ready again", async () => {
    const { ref } = await renderReadyMap();
    ref.current.showRegion(REGION);
    await emitMapEvent("onMapReady");
    expect(getAnimatedRegions()).toEqual([NATIVE_REGION]);
  });
});

describe("a map that is not ready", () => {
  test("receives no command", () => {
    const { ref } = renderMap();
    ref.current.showRegion(REGION);
    ref.current.centerOn(POSITION);
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  test("combines the queued commands once it is ready", async () => {
    const { ref } = renderMap();
    ref.current.showRegion(REGION);
    ref.current.centerOn(POSITION);
    await emitMapEvent("onMapReady");
    expect(getAnimatedRegions()).toEqual([{ ...NATIVE_REGION, ...COORDINATE }]);
  });

  test("keeps the initial zoom for a queued centre", async () => {
    const { ref } = renderMap();
    ref.current.centerOn(POSITION);
    await emitMapEvent("onMapReady");
    expect(getAnimatedRegions()).toEqual([{ ...COORDINATE, latitudeDelta: 6, longitudeDelta: 6 }]);
  });

  test("rejects a snapshot", async () => {
    const { ref } = renderMap();
    await expect(ref.current.takeSnapshot(REGION)).rejects.toThrow("before the map was ready");
  });
});

describe("snapshot", () => {
  const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

  beforeEach(() => {
    nativeMap.takeSnapshot.mockResolvedValue(Buffer.from(PNG_SIGNATURE).toString("base64"));
  });

  async function takeSnapshot() {
    const { ref } = await renderReadyMap();
    const [uri] = await Promise.all([
      ref.current.takeSnapshot(REGION),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
    return uri;
  }

  test("shows the region before it captures", async () => {
    const { ref } = await renderReadyMap();
    ref.current.takeSnapshot(REGION);
    await jest.advanceTimersByTimeAsync(500);
    expect(getAnimatedRegions()).toEqual([NATIVE_REGION]);
    expect(nativeMap.takeSnapshot).not.toHaveBeenCalled();
  });

  test("passes the region and no size", async () => {
    await takeSnapshot();
    expect(nativeMap.takeSnapshot).toHaveBeenCalledWith({
      region: NATIVE_REGION,
      format: "png",
      result: "base64",
    });
  });

  test("resolves to a PNG file in the cache", async () => {
    const uri = await takeSnapshot();
    expect(uri).toMatch(new RegExp(`^${Paths.cache.uri}.*\\.png$`));
    expect(fileContents.get(uri)).toEqual(PNG_SIGNATURE);
  });

  test("rejects when the native snapshot fails", async () => {
    nativeMap.takeSnapshot.mockRejectedValue(new Error("snapshotterError"));
    await expect(takeSnapshot()).rejects.toThrow("snapshotterError");
  });

  test("rejects when the native snapshot never settles", async () => {
    nativeMap.takeSnapshot.mockReturnValue(new Promise(() => {}));
    await expect(takeSnapshot()).rejects.toThrow("timed out");
  });
});

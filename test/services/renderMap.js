import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { nativeMap } from "react-native-maps";

import { MapView } from "../../src/services/map/MapView";

export const INITIAL_REGION = { lat: 38, lon: 24, latDelta: 6, lonDelta: 6 };

export const getNativeView = (type) => screen.UNSAFE_getByType(type);

export async function emitMapEvent(propName, event) {
  await act(async () => getNativeView("NativeMap").props[propName](event));
}

/** Renders a map that is not ready yet. Returns its ref and a function that changes its props. */
export function renderMap(props = {}) {
  nativeMap.getMapBoundaries.mockResolvedValue({
    northEast: { latitude: 43, longitude: 27 },
    southWest: { latitude: 33, longitude: 21 },
  });
  const ref = createRef();
  const createMapElement = (changedProps) => (
    <MapView ref={ref} initialRegion={INITIAL_REGION} {...props} {...changedProps} />
  );
  render(createMapElement());
  return { ref, setProps: (changedProps) => screen.rerender(createMapElement(changedProps)) };
}

export async function renderReadyMap(props) {
  const renderedMap = renderMap(props);
  await emitMapEvent("onMapReady");
  return renderedMap;
}

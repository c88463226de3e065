// react-native-maps, rendered as host elements that are named after the native views.
import { createElement, useImperativeHandle, useState } from "react";

export const nativeMap = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  getMapBoundaries: jest.fn(),
  takeSnapshot: jest.fn(),
};

/** Like the library, it mounts its children only after onMapReady. */
export default function MapView({ ref, onMapReady, children, ...props }) {
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => nativeMap);

  function handleMapReady() {
    setIsReady(true);
    onMapReady();
  }

  return createElement("NativeMap", { ...props, onMapReady: handleMapReady }, isReady && children);
}

export const Marker = "NativeMarker";
export const Circle = "NativeCircle";
export const Polyline = "NativePolyline";
export const Polygon = "NativePolygon";

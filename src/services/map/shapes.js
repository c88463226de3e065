import { PixelRatio, Platform } from "react-native";
import {
  Circle as NativeCircle,
  Polygon as NativePolygon,
  Polyline as NativePolyline,
} from "react-native-maps";

import { convertToCoordinate } from "./coordinates";

// Colors are always passed: the library's default stroke is black, and Android throws when a
// color prop is removed.
const NO_COLOR = "transparent";

/** MapKit reads a strokeWidth of 0 as "the width of a road". */
function getStrokeProps(strokeColor = NO_COLOR, strokeWidth = 1) {
  return { strokeColor: strokeWidth === 0 ? NO_COLOR : strokeColor, strokeWidth };
}

export function Circle({
  center,
  radiusM,
  strokeColor,
  strokeWidth = 1,
  fillColor = NO_COLOR,
  ...nativeProps
}) {
  // Android reads a circle's strokeWidth in physical pixels, unlike that of the other shapes.
  const strokeScale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return (
    <NativeCircle
      {...nativeProps}
      {...getStrokeProps(strokeColor, strokeWidth * strokeScale)}
      center={convertToCoordinate(center)}
      radius={radiusM}
      fillColor={fillColor}
    />
  );
}

export function Polyline({ positions, strokeColor, strokeWidth, ...nativeProps }) {
  if (positions.length < 2) {
    return null;
  }
  return (
    <NativePolyline
      {...nativeProps}
      {...getStrokeProps(strokeColor, strokeWidth)}
      coordinates={positions.map(convertToCoordinate)}
      geodesic
    />
  );
}

export function Polygon({
  positions,
  strokeColor,
  strokeWidth,
  fillColor = NO_COLOR,
  ...nativeProps
}) {
  if (positions.length < 3) {
    return null;
  }
  return (
    <NativePolygon
      {...nativeProps}
      {...getStrokeProps(strokeColor, strokeWidth)}
      coordinates={positions.map(convertToCoordinate)}
      fillColor={fillColor}
    />
  );
}

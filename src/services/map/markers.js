import { View } from "react-native";
import { Marker as NativeMarker } from "react-native-maps";

import { convertToCoordinate } from "./coordinates";

function BaseMarker({ position, zIndex, onPress, ...nativeProps }) {
  return (
    <NativeMarker
      // Android markers and iOS pins read zIndex only when they are created.
      key={zIndex}
      coordinate={convertToCoordinate(position)}
      zIndex={zIndex}
      onPress={() => onPress?.()}
      {...nativeProps}
    />
  );
}

export function Pin({ color, ...baseProps }) {
  return <BaseMarker {...baseProps} pinColor={color} />;
}

export function Marker({ width, height, anchorY = 0.5, children, ...baseProps }) {
  return (
    // Google Maps reads only `anchor`, Apple Maps only `centerOffset`.
    <BaseMarker
      {...baseProps}
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
    >
      {/* Both platforms size the marker from its first native child. */}
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </BaseMarker>
  );
}

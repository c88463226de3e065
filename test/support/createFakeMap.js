import { Profiler, useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

export const SNAPSHOT_URI = "file:///cache/snapshot.png";

/**
 * The `map` service as plain views. `camera.region` is the region that the first map shows, and
 * `onMarkerRender` receives the label of each pin or custom marker that React renders.
 */
export function createFakeMap() {
  const camera = { region: null };
  const onMarkerRender = jest.fn();
  const takeSnapshot = jest.fn(async () => SNAPSHOT_URI);

  function recordRegion(region) {
    camera.region = region;
  }

  function MapView({ ref, initialRegion, onRegionChange, ...viewProps }) {
    const [region, setRegion] = useState(initialRegion);

    function showRegion(nextRegion) {
      setRegion(nextRegion);
      recordRegion(nextRegion);
      onRegionChange(nextRegion);
    }

    useImperativeHandle(ref, () => ({
      showRegion,
      centerOn: ({ lat, lon }) => showRegion({ ...region, lat, lon }),
      takeSnapshot,
    }));
    return <View {...viewProps} />;
  }

  function createMarkerComponent(testID) {
    return function FakeMarker({ accessibilityLabel, onPress, children, ...props }) {
      return (
        <Profiler id={testID} onRender={() => onMarkerRender(accessibilityLabel)}>
          <Pressable testID={testID} aria-label={accessibilityLabel} onPress={onPress} {...props}>
            {children}
          </Pressable>
        </Profiler>
      );
    };
  }

  return {
    isAvailable: true,
    MapView,
    Pin: createMarkerComponent("pin"),
    Marker: createMarkerComponent("custom-marker"),
    Circle: View,
    Polyline: View,
    Polygon: View,
    camera,
    onMarkerRender,
    takeSnapshot,
  };
}

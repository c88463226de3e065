import { Fragment, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView from "react-native-maps";

import { getAppearanceProps } from "./appearance";
import { createCamera } from "./camera";
import {
  convertBoundsToRegion,
  convertToNativeRegion,
  convertToPosition,
  convertToRegion,
} from "./coordinates";

export function MapView({
  ref,
  initialRegion,
  mapType = "normal",
  isDark = false,
  isInteractive = true,
  onPress,
  onLongPress,
  onPan,
  onRegionChange,
  accessibilityLabel,
  testID,
  style,
  children,
}) {
  const nativeMapRef = useRef(null);
  const [camera] = useState(() => createCamera(initialRegion));
  const [readyCount, setReadyCount] = useState(0);

  useImperativeHandle(ref, () => camera.commands, [camera]);

  function handleMapReady() {
    setReadyCount((count) => count + 1);
    // The map fits initialRegion to its own shape, and may emit no event for that. The request
    // rejects only when the map is unmounted meanwhile.
    nativeMapRef.current.getMapBoundaries().then(
      (bounds) => onRegionChange?.(convertBoundsToRegion(bounds)),
      () => {},
    );
    camera.attachMap(nativeMapRef.current);
  }

  function handlePress({ nativeEvent }) {
    // "marker-press" bubbles up to here. So does "polygon-press" on iOS, before its own "press".
    if (nativeEvent.action === "press") {
      onPress?.(convertToPosition(nativeEvent.coordinate));
    }
  }

  return (
    <View
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      testID={testID}
      style={[style, !isInteractive && styles.nonInteractive]}
    >
      <NativeMapView
        ref={nativeMapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(initialRegion)}
        {...getAppearanceProps(mapType, isDark)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsCompass={false}
        showsMyLocationButton={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={handleMapReady}
        onPress={handlePress}
        onLongPress={(event) => onLongPress?.(convertToPosition(event.nativeEvent.coordinate))}
        onPanDrag={() => onPan?.()}
        onRegionChangeComplete={(region) => onRegionChange?.(convertToRegion(region))}
      >
        {/* A reattached Android map restores each shape's first geometry and is ready again. */}
        {readyCount > 0 && <Fragment key={readyCount}>{children}</Fragment>}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: "none" },
});

import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { MAP_COLORS } from "../../theme/tokens";
import { clusterMarkers, computeClusterWindow } from "./clusterMarkers";
import { MapDot } from "./MapDot";
import { MapLabel } from "./MapLabel";
import { Z_INDEX } from "./zIndexes";

const MarkerPin = memo(function MarkerPin({ marker, isSelected, onPress }) {
  const { Pin } = useServices().map;
  const unselectedColor = marker.foundAt ? MAP_COLORS.foundPin : MAP_COLORS.pin;
  return (
    <Pin
      position={marker}
      color={isSelected ? MAP_COLORS.selectedPin : unselectedColor}
      zIndex={isSelected ? Z_INDEX.selectedPin : Z_INDEX.pin}
      accessibilityLabel={marker.title}
      onPress={() => onPress?.(marker)}
    />
  );
});

const MarkerTitle = memo(function MarkerTitle({ marker, onPress }) {
  return (
    <MapLabel
      position={marker}
      text={marker.foundAt ? `✓ ${marker.title}` : marker.title}
      isBelow
      zIndex={Z_INDEX.label}
      accessibilityLabel={undefined}
      onPress={() => onPress?.(marker)}
    />
  );
});

const ClusterBubble = memo(function ClusterBubble({ cluster, onPress }) {
  const { t } = useTranslation();
  const { position, markers } = cluster;
  const markerCount = markers.length;
  return (
    <MapDot
      position={position}
      size={markerCount < 1000 ? 44 : 52}
      color={MAP_COLORS.pin}
      zIndex={Z_INDEX.pin}
      accessibilityLabel={t("markers.count", { count: markerCount })}
      onPress={() => onPress?.(markers)}
    >
      <Text allowFontScaling={false} style={styles.count}>
        {markerCount}
      </Text>
    </MapDot>
  );
});

/** Draws the markers in the viewport. `selectedMarker` always has its own pin and title. */
export function MarkerLayer({ markers, viewport, selectedMarker, onMarkerPress, onClusterPress }) {
  const { zoom, south, north, west, east } = computeClusterWindow(viewport);
  const { pins, titledPins, clusters } = useMemo(
    () => clusterMarkers(markers, { zoom, south, north, west, east }),
    [markers, zoom, south, north, west, east],
  );
  const isUnselected = (marker) => marker !== selectedMarker;

  return (
    <>
      {pins.filter(isUnselected).map((marker) => (
        <MarkerPin key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
      {titledPins.filter(isUnselected).map((marker) => (
        <MarkerTitle key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
      {clusters.map((cluster) => (
        <ClusterBubble key={cluster.key} cluster={cluster} onPress={onClusterPress} />
      ))}
      {selectedMarker && (
        <>
          <MarkerPin marker={selectedMarker} isSelected onPress={onMarkerPress} />
          <MarkerTitle marker={selectedMarker} onPress={onMarkerPress} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { color: MAP_COLORS.casing, fontSize: 13, fontWeight: "800" },
});

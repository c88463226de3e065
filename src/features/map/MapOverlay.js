import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MeasureCard } from "../measure/MeasureCard";
import { AddHereButton } from "./AddHereButton";
import { InfoPanel } from "./InfoPanel";
import { MapBanners } from "./MapBanners";
import { MapToolbar, TOOLBAR_LENGTH } from "./MapToolbar";
import { MarkerCallout } from "./MarkerCallout";
import { SpeedWarning } from "./SpeedWarning";

/** Keeps the map's attribution, in its bottom corners, uncovered. */
const ATTRIBUTION_HEIGHT = 32;
const MIN_HEIGHT_FOR_BANNERS_WITH_CARD = 700;

/** Everything that floats over the map: panel and banners, toolbar, and one bottom element. */
export function MapOverlay({ mapRef, measurement, selectedMarker }) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const hasCard = Boolean(measurement || selectedMarker);
  // On a short screen the toolbar lies flat, and gives way to a card.
  const isShort = freeHeight < TOOLBAR_LENGTH;

  return (
    <View style={[styles.overlay, { paddingTop: top + 8 }]}>
      <View style={styles.column}>
        <InfoPanel />
        <SpeedWarning />
        {!(hasCard && height < MIN_HEIGHT_FOR_BANNERS_WITH_CARD) && <MapBanners />}
      </View>
      <View
        style={styles.freeArea}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        {!(isShort && hasCard) && <MapToolbar mapRef={mapRef} isHorizontal={isShort} />}
      </View>
      {hasCard ? (
        <View style={[styles.column, styles.cardColumn]}>
          {measurement ? (
            <MeasureCard measurement={measurement} />
          ) : (
            <MarkerCallout key={selectedMarker.id} marker={selectedMarker} />
          )}
        </View>
      ) : (
        <AddHereButton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: 8,
    paddingHorizontal: 10,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: 480, gap: 8, pointerEvents: "box-none" },
  cardColumn: { flexShrink: 1 },
  freeArea: { flex: 1, alignItems: "flex-end", pointerEvents: "box-none" },
});

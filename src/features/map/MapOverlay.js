import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSetting } from "../../hooks/useSettings";
import { MeasureCard } from "../measure/MeasureCard";
import { ADD_BUTTON_SIZE, AddHereButton } from "./AddHereButton";
import { InfoPanel } from "./InfoPanel";
import { MapBanners } from "./MapBanners";
import { MapToolbar, TOOLBAR_LENGTH } from "./MapToolbar";
import { MarkerCallout } from "./MarkerCallout";
import { SpeedWarning } from "./SpeedWarning";

/** Keeps the map's attribution, in its bottom corners, uncovered. */
const ATTRIBUTION_HEIGHT = 32;
const GAP = 8;
const MIN_HEIGHT_FOR_BANNERS_WITH_CARD = 700;

/** Everything that floats over the map: panel and banners, toolbar, and one bottom element. */
export function MapOverlay({ takeSnapshot, measurement, selectedMarker }) {
  const { colors } = useTheme();
  const isHybrid = useSetting("mapType") === "hybrid";
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const hasCard = Boolean(measurement || selectedMarker);
  // Where the toolbar does not fit, it gives way to a card, or lies flat beside the add button.
  const isShort = freeHeight < TOOLBAR_LENGTH + (hasCard ? 0 : ADD_BUTTON_SIZE + GAP);

  return (
    <View style={[styles.overlay, { paddingTop: top + GAP }]}>
      {isHybrid && (
        <View style={[styles.statusBarScrim, { height: top, backgroundColor: colors.surface }]} />
      )}
      <View style={styles.column}>
        <InfoPanel />
        <SpeedWarning />
        {!(hasCard && height < MIN_HEIGHT_FOR_BANNERS_WITH_CARD) && <MapBanners />}
      </View>
      <View
        style={[styles.freeArea, isShort && styles.shortFreeArea]}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        {!(isShort && hasCard) && <MapToolbar takeSnapshot={takeSnapshot} isHorizontal={isShort} />}
        {!hasCard && <AddHereButton isCompact={isShort} />}
      </View>
      {hasCard && (
        <View style={[styles.column, styles.cardColumn]}>
          {measurement ? (
            <MeasureCard measurement={measurement} />
          ) : (
            <MarkerCallout key={selectedMarker.id} marker={selectedMarker} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: GAP,
    paddingHorizontal: 10,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: "box-none",
  },
  // Keeps the status bar legible over satellite imagery.
  statusBarScrim: { position: "absolute", top: 0, left: 0, right: 0, opacity: 0.7 },
  column: { width: "100%", maxWidth: 480, gap: GAP, pointerEvents: "box-none" },
  cardColumn: { flexShrink: 1 },
  freeArea: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  shortFreeArea: { flexDirection: "row" },
});

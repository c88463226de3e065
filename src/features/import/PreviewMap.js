import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../components/Card";
import { useServices } from "../../context/ServicesContext";
import { computeBounds } from "../../geodesy/bounds";
import { useSetting } from "../../hooks/useSettings";
import { MAX_CONTENT_WIDTH } from "../../theme/tokens";
import { MarkerLayer } from "../map/MarkerLayer";
import { fitBounds } from "../map/viewport";

const MAP_HEIGHT = 200;
const SCREEN_PADDING = 32;
/** Leaves space for the pins above, and the titles below, the outermost positions. */
const FILLED_AREA = { widthFraction: 0.75, heightFraction: 0.55 };

/** A static map of the markers to add. */
export function PreviewMap({ markers }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapView } = useServices().map;
  const mapType = useSetting("mapType");
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - SCREEN_PADDING;
  const size = { width, height: MAP_HEIGHT };
  const keyedMarkers = useMemo(() => markers.map((marker, id) => ({ ...marker, id })), [markers]);
  const bounds = useMemo(() => computeBounds(markers), [markers]);
  const region = fitBounds(bounds, size, FILLED_AREA);

  return (
    <Card style={styles.frame}>
      <MapView
        key={JSON.stringify(region)}
        isInteractive={false}
        initialRegion={region}
        mapType={mapType}
        isDark={dark}
        accessibilityLabel={t("import.mapLabel")}
        style={StyleSheet.absoluteFill}
      >
        <MarkerLayer markers={keyedMarkers} viewport={{ region, ...size }} />
      </MapView>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, overflow: "hidden" },
});

import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { Fill } from "../../components/Row";
import { useServices } from "../../context/ServicesContext";
import { useBackButton } from "../../hooks/useBackButton";
import { useSetting } from "../../hooks/useSettings";
import { closeCallout, endMeasurement } from "../../redux/mapSlice";
import { findMarker, selectMapMarkers, selectMarkers } from "../../redux/markersSlice";
import { MeasureLayer } from "../measure/MeasureLayer";
import { MapOverlay } from "./MapOverlay";
import { MarkerLayer } from "./MarkerLayer";
import { useMapCamera } from "./useMapCamera";
import { useMapPresses } from "./useMapPresses";
import { UserLayer } from "./UserLayer";
import { computeMetersPerDp } from "./viewport";

function useSelectedMarker() {
  const markers = useSelector(selectMarkers);
  const markerId = useSelector(({ map }) => map.selection?.markerIds[map.selection.index]);
  return useMemo(() => findMarker(markers, markerId), [markers, markerId]);
}

export function MapScreen() {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { map, AdBanner } = useServices();
  const dispatch = useDispatch();
  const mapType = useSetting("mapType");
  const markers = useSelector(selectMapMarkers);
  const measurement = useSelector((state) => state.map.measurement);
  const selectedMarker = useSelectedMarker();
  const mapRef = useRef(null);
  const { initialRegion, viewport, setRegion, takeSnapshot, handleLayout } = useMapCamera(
    mapRef,
    markers,
  );
  // Two significant digits: a pan changes the scale slightly, which must not redraw the overlays.
  const metersPerDp = Number(computeMetersPerDp(viewport).toPrecision(2));
  const presses = useMapPresses(metersPerDp);

  useBackButton(Boolean(measurement || selectedMarker), () =>
    dispatch(measurement ? endMeasurement() : closeCallout()),
  );

  return (
    <Fill>
      <Fill onLayout={handleLayout}>
        {map.isAvailable && (
          <map.MapView
            ref={mapRef}
            testID="map"
            accessibilityLabel={t("map.label")}
            style={StyleSheet.absoluteFill}
            initialRegion={initialRegion}
            mapType={mapType}
            isDark={dark}
            onPress={presses.handleMapPress}
            onLongPress={presses.handleLongPress}
            onPan={presses.releaseLock}
            onRegionChange={setRegion}
          >
            <MarkerLayer
              markers={markers}
              viewport={viewport}
              selectedMarker={selectedMarker}
              onMarkerPress={presses.handleMarkerPress}
              onClusterPress={presses.handleClusterPress}
            />
            <UserLayer
              metersPerDp={metersPerDp}
              isMeasuring={measurement !== null}
              onDotPress={presses.handleMapPress}
            />
            {measurement && <MeasureLayer measurement={measurement} />}
          </map.MapView>
        )}
        <MapOverlay
          takeSnapshot={takeSnapshot}
          measurement={measurement}
          selectedMarker={selectedMarker}
        />
      </Fill>
      <AdBanner />
    </Fill>
  );
}

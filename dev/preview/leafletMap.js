// The `map` service on Leaflet. It loads no tiles and draws a plain grid instead.
import "leaflet/dist/leaflet.css";

import L from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

import { Circle, LeafletContext, Marker, Pin, Polygon, Polyline } from "./leafletOverlays";

const LONG_PRESS_DELAY_MS = 500;
const SNAPSHOT_DELAY_MS = 1200;
const BACKDROP_COLORS = { light: "#e9eee4", dark: "#2f3a40", hybrid: "#2f3d2f" };

function convertToBounds({ lat, lon, latDelta, lonDelta }) {
  return [
    [lat - latDelta / 2, lon - lonDelta / 2],
    [lat + latDelta / 2, lon + lonDelta / 2],
  ];
}

function convertToPosition(latLng) {
  return { lat: latLng.lat, lon: latLng.wrap().lng };
}

function readRegion(map) {
  const bounds = map.getBounds();
  return {
    ...convertToPosition(map.getCenter()),
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lonDelta: bounds.getEast() - bounds.getWest(),
  };
}

function createMap(container, initialRegion) {
  const map = L.map(container, {
    zoomControl: false,
    attributionControl: false,
    zoomAnimation: false,
    fadeAnimation: false,
    doubleClickZoom: false,
    zoomSnap: 0,
    maxZoom: 22,
  });
  const grid = L.gridLayer({ tileSize: 64, maxZoom: 22 });
  grid.createTile = () => {
    const tile = document.createElement("div");
    tile.style.boxShadow = "inset 1px 1px rgba(128, 140, 128, 0.16)";
    return tile;
  };
  return map.fitBounds(convertToBounds(initialRegion)).addLayer(grid);
}

/** Reports a click as a press, and a held button as a long press instead. */
function listenForPresses(map, emitEvent) {
  let longPressTimer;
  let isLongPress = false;
  map.on("mousedown", ({ latlng }) => {
    isLongPress = false;
    longPressTimer = setTimeout(() => {
      isLongPress = true;
      emitEvent("onLongPress", convertToPosition(latlng));
    }, LONG_PRESS_DELAY_MS);
  });
  map.on("mouseup mouseout dragstart", () => clearTimeout(longPressTimer));
  map.on("click", ({ latlng }) => !isLongPress && emitEvent("onPress", convertToPosition(latlng)));
}

function MapView({
  ref,
  initialRegion,
  mapType,
  isDark,
  isInteractive = true,
  children,
  ...props
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [map, setMap] = useState(null);
  const [firstRegion] = useState(initialRegion);
  const emitEvent = useEffectEvent((handlerName, value) => props[handlerName]?.(value));
  const backdrop = mapType === "hybrid" ? "hybrid" : isDark ? "dark" : "light";

  useEffect(() => {
    const createdMap = createMap(containerRef.current, firstRegion);
    listenForPresses(createdMap, (handlerName, value) => emitEvent(handlerName, value));
    createdMap.on("dragstart", () => emitEvent("onPan"));
    createdMap.on("moveend", () => emitEvent("onRegionChange", readRegion(createdMap)));
    createdMap.fire("moveend");
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => createdMap.remove();
  }, [firstRegion]);

  useImperativeHandle(ref, () => ({
    centerOn: ({ lat, lon }) => mapRef.current.panTo([lat, lon], { animate: false }),
    showRegion: (region) => mapRef.current.fitBounds(convertToBounds(region), { animate: false }),
    takeSnapshot: () =>
      new Promise((_, reject) => {
        setTimeout(() => reject(new Error("The preview has no snapshots")), SNAPSHOT_DELAY_MS);
      }),
  }));

  return (
    <View
      testID={props.testID}
      aria-label={props.accessibilityLabel}
      style={[props.style, !isInteractive && { pointerEvents: "none" }]}
    >
      <div
        ref={containerRef}
        style={{ flex: 1, zIndex: 0, background: BACKDROP_COLORS[backdrop] }}
      />
      {map && <LeafletContext value={map}>{children}</LeafletContext>}
    </View>
  );
}

export const LEAFLET_MAP = { isAvailable: true, MapView, Pin, Marker, Circle, Polyline, Polygon };

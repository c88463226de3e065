import L from "leaflet";
import { createContext, use, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

export const LeafletContext = createContext(null);

function convertToLatLng({ lat, lon }) {
  return [lat, lon];
}

/** Adds the layer that `createLayer` returns, and replaces it after every render. */
function useLayer(createLayer) {
  const map = use(LeafletContext);
  useEffect(() => {
    const layer = createLayer().addTo(map);
    return () => layer.remove();
  });
}

function createPathOptions({ strokeColor, strokeWidth, fillColor }) {
  return { color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1, interactive: false };
}

export function Circle({ center, radiusM, ...style }) {
  useLayer(() =>
    L.circle(convertToLatLng(center), { radius: radiusM, ...createPathOptions(style) }),
  );
  return null;
}

export function Polyline({ positions, ...style }) {
  useLayer(() => L.polyline(positions.map(convertToLatLng), createPathOptions(style)));
  return null;
}

export function Polygon({ positions, ...style }) {
  useLayer(() => L.polygon(positions.map(convertToLatLng), createPathOptions(style)));
  return null;
}

export function Marker({ position, width, height, anchorY = 0.5, zIndex = 0, children, ...props }) {
  const map = use(LeafletContext);
  const [element] = useState(() => document.createElement("div"));
  const handlePress = useEffectEvent(() => props.onPress?.());
  const { lat, lon } = position;

  useEffect(() => {
    const icon = L.divIcon({
      html: element,
      className: "",
      iconSize: [width, height],
      iconAnchor: [width / 2, height * anchorY],
    });
    const marker = L.marker([lat, lon], { icon, keyboard: false, zIndexOffset: zIndex * 1000 });
    marker.on("click", () => handlePress()).addTo(map);
    return () => marker.remove();
  }, [map, element, lat, lon, width, height, anchorY, zIndex]);

  return createPortal(
    <div role="button" aria-label={props.accessibilityLabel} style={{ display: "grid" }}>
      {children}
    </div>,
    element,
  );
}

export function Pin({ color, ...markerProps }) {
  return (
    <Marker width={28} height={36} anchorY={1} {...markerProps}>
      <svg width="28" height="36" viewBox="0 0 28 36">
        <path
          d="M14 35C6 25 2 20 2 13a12 12 0 0 1 24 0c0 7-4 12-12 22z"
          fill={color}
          stroke="#fff"
          strokeWidth="1.5"
        />
        <circle cx="14" cy="13" r="4.5" fill="#fff" />
      </svg>
    </Marker>
  );
}

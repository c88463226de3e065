import Supercluster from "supercluster";

import { groupByKey } from "../../formats/groupByKey";
import { convertToRadians, normalizeSignedAngle } from "../../geodesy/angles";

/** Pins, titles and clusters. With the other overlays, the map holds at most 200 views. */
const MAX_MARKER_VIEWS = 140;
const MAX_UNCLUSTERED_MARKERS = 100;
const TILE_SIZE_DP = 256;
const CLUSTER_RADIUS_DP = 64;
const CELL_SIZE_DP = 24;
const MAX_ZOOM = 21;
const WORLD_BOX = [-180, -90, 180, 90];
const TITLE_SPACING_DP = { x: 56, y: 28 };

/**
 * Returns the zoom level and the bounds to draw. The bounds snap outwards to half tiles, so a small
 * camera move, such as following the user, gives the same window.
 */
export function computeClusterWindow({ region, width }) {
  const exactZoom = Math.log2((360 * width) / (TILE_SIZE_DP * region.lonDelta));
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.round(exactZoom)));
  const stepDeg = 180 / 2 ** zoom;
  const snapDown = (valueDeg) => Math.floor(valueDeg / stepDeg - 0.25) * stepDeg;
  const snapUp = (valueDeg) => Math.ceil(valueDeg / stepDeg + 0.25) * stepDeg;
  return {
    zoom,
    south: snapDown(region.lat - region.latDelta / 2),
    north: snapUp(region.lat + region.latDelta / 2),
    west: snapDown(region.lon - region.lonDelta / 2),
    east: snapUp(region.lon + region.lonDelta / 2),
  };
}

function computeLonPerDp(zoom) {
  return 360 / (TILE_SIZE_DP * 2 ** zoom);
}

function filterByWindow(markers, { south, north, west, east }) {
  const spanDeg = east - west;
  // Adding 720 keeps the remainder positive for a window across ±180°.
  return markers.filter(
    ({ lat, lon }) => lat >= south && lat <= north && (lon - west + 720) % 360 <= spanDeg,
  );
}

/** Returns the markers of each occupied grid cell, so that the index holds few points. */
function groupByCell(markers, zoom) {
  const cellSizeDeg = CELL_SIZE_DP * computeLonPerDp(zoom);
  const columnCount = Math.ceil(360 / cellSizeDeg) + 1;
  const cells = groupByKey(
    markers,
    ({ lat, lon }) => Math.floor(lat / cellSizeDeg) * columnCount + Math.floor(lon / cellSizeDeg),
  );
  return [...cells.values()];
}

/** Builds the one zoom level that is visible, or a coarser one if that needs too many views. */
function buildClusters(markers, zoom) {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
  });
  index.load(
    groupByCell(markers, zoom).map((cell) => ({
      type: "Feature",
      properties: { cell },
      geometry: { type: "Point", coordinates: [cell[0].lon, cell[0].lat] },
    })),
  );
  const features = index.getClusters(WORLD_BOX, zoom);
  if (features.length > MAX_MARKER_VIEWS) return buildClusters(markers, zoom - 1);

  const groups = features.map((feature) => {
    const { cluster, cluster_id: clusterId } = feature.properties;
    const leaves = cluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const members = [].concat(...leaves.map((leaf) => leaf.properties.cell));
    const [lon, lat] = feature.geometry.coordinates;
    return { key: `${lat},${lon}:${members.length}`, position: { lat, lon }, markers: members };
  });
  return {
    pins: groups.filter((group) => group.markers.length === 1).map((group) => group.markers[0]),
    clusters: groups.filter((group) => group.markers.length > 1),
  };
}

/** Returns the first `maxCount` pins whose titles do not overlap at `zoom`. */
function selectTitledPins(pins, zoom, maxCount) {
  const lonPerDp = computeLonPerDp(zoom);
  const titledPins = [];
  for (const pin of pins) {
    if (titledPins.length === maxCount) break;
    const latPerDp = lonPerDp * Math.cos(convertToRadians(pin.lat));
    const hasOverlap = titledPins.some(
      (other) =>
        Math.abs(other.lat - pin.lat) < TITLE_SPACING_DP.y * latPerDp &&
        Math.abs(normalizeSignedAngle(other.lon - pin.lon)) < TITLE_SPACING_DP.x * lonPerDp,
    );
    if (!hasOverlap) titledPins.push(pin);
  }
  return titledPins;
}

/** Returns `{ pins, titledPins, clusters }` for a window of `computeClusterWindow`. */
export function clusterMarkers(markers, clusterWindow) {
  const visibleMarkers = filterByWindow(markers, clusterWindow);
  const { pins, clusters } =
    visibleMarkers.length <= MAX_UNCLUSTERED_MARKERS
      ? { pins: visibleMarkers, clusters: [] }
      : buildClusters(visibleMarkers, clusterWindow.zoom);
  // The native map misplaces children that change order, so both lists have a fixed one.
  pins.sort((first, second) => (first.id < second.id ? -1 : 1));
  clusters.sort((first, second) => (first.key < second.key ? -1 : 1));
  const maxTitleCount = MAX_MARKER_VIEWS - pins.length - clusters.length;
  return { pins, clusters, titledPins: selectTitledPins(pins, clusterWindow.zoom, maxTitleCount) };
}

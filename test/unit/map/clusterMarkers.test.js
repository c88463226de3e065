import fc from "fast-check";

import { generateMarkers } from "../../../dev/sampleMarkers";
import { clusterMarkers, computeClusterWindow } from "../../../src/features/map/clusterMarkers";
import { createRegion, fitBounds } from "../../../src/features/map/viewport";
import { computeBounds } from "../../../src/geodesy/bounds";
import { createMarker } from "../../support/createMarker";

const MARKERS = generateMarkers(5000);
const PHONE = { width: 390, height: 700 };
const TABLET = { width: 1024, height: 1300 };
const PROPERTY_OPTIONS = { seed: 87, numRuns: 60 };

function createViewport(center, widthM, size = PHONE) {
  return { region: createRegion(center, widthM, (widthM * size.height) / size.width), ...size };
}

function clusterViewport(markers, viewport) {
  return clusterMarkers(markers, computeClusterWindow(viewport));
}

const viewports = fc
  .tuple(fc.nat(4999), fc.integer({ min: 8, max: 48 }), fc.constantFrom(PHONE, TABLET))
  .map(([index, exponent, size]) => createViewport(MARKERS[index], 2 ** (exponent / 2), size));

test("draws at most 140 views in any viewport", () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const { pins, titledPins, clusters } = clusterViewport(MARKERS, viewport);
      expect(pins.length + titledPins.length + clusters.length).toBeLessThanOrEqual(140);
    }),
    PROPERTY_OPTIONS,
  );
});

test("represents every marker in the viewport exactly once", () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const { region } = viewport;
      const { pins, clusters } = clusterViewport(MARKERS, viewport);
      const isInViewport = ({ lat, lon }) =>
        Math.abs(lat - region.lat) <= region.latDelta / 2 &&
        Math.abs(lon - region.lon) <= region.lonDelta / 2;
      const drawnMarkers = [...pins, ...clusters.flatMap((cluster) => cluster.markers)];
      expect(drawnMarkers.filter(isInViewport).length).toBe(MARKERS.filter(isInViewport).length);
    }),
    PROPERTY_OPTIONS,
  );
});

test("does not cluster a job of 100 markers", () => {
  const { pins } = clusterViewport(MARKERS.slice(0, 100), createViewport(MARKERS[0], 50_000));
  expect(pins).toHaveLength(100);
});

describe("across ±180°", () => {
  const markers = [
    createMarker("West", { lat: 0, lon: 179.999 }),
    createMarker("East", { lat: 0, lon: -179.999 }),
  ];

  test("draws the markers on both sides", () => {
    expect(clusterViewport(markers, createViewport(markers[0], 1000)).pins).toHaveLength(2);
  });

  test("computes narrow bounds", () => {
    expect(computeBounds(markers).lonDelta).toBeCloseTo(0.002, 9);
  });
});

test("fits markers from pole to pole within the map's latitude range", () => {
  const bounds = computeBounds([
    { lat: 90, lon: 0 },
    { lat: -80, lon: 170 },
  ]);
  const region = fitBounds(bounds, PHONE, { widthFraction: 0.5, heightFraction: 0.3 });
  expect(Math.abs(region.lat) + region.latDelta / 2).toBeLessThanOrEqual(85);
});

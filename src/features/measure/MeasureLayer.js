import { memo } from "react";

import { useServices } from "../../context/ServicesContext";
import { computeMidpoint } from "../../geodesy/greatCircle";
import { useSetting } from "../../hooks/useSettings";
import { formatDistance } from "../../i18n/formatQuantities";
import { MAP_COLORS } from "../../theme/tokens";
import { MapDot } from "../map/MapDot";
import { MapLabel } from "../map/MapLabel";
import { Z_INDEX } from "../map/zIndexes";
import { listSides } from "./describeMeasurement";
import { useMeasuredPoints } from "./useMeasuredPoints";

/** A longer outline has no vertex dots or side labels, which keeps the map under 200 views. */
const MAX_ANNOTATED_VERTICES = 24;

export const MeasureLayer = memo(function MeasureLayer({ measurement }) {
  const { Polygon, Polyline } = useServices().map;
  const units = useSetting("units");
  const points = useMeasuredPoints(measurement);
  const isClosed = points.length >= 3;
  const path = isClosed ? [...points, points[0]] : points;
  const isAnnotated = points.length <= MAX_ANNOTATED_VERTICES;

  return (
    <>
      {isClosed && (
        <Polygon
          positions={points}
          fillColor={MAP_COLORS.measureFill}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={Z_INDEX.measureCasing}
        />
      )}
      {points.length >= 2 && (
        <>
          <Polyline
            positions={path}
            strokeColor={MAP_COLORS.casing}
            strokeWidth={6}
            zIndex={Z_INDEX.measureCasing}
          />
          <Polyline
            testID="measure-line"
            positions={path}
            strokeColor={MAP_COLORS.measureLine}
            strokeWidth={3}
            zIndex={Z_INDEX.measureLine}
          />
        </>
      )}
      {isAnnotated &&
        listSides(points).map(({ from, to, distanceM }, index) => (
          <MapLabel
            key={index}
            position={computeMidpoint(from, to)}
            text={formatDistance(distanceM, units)}
            color={MAP_COLORS.casing}
            backgroundColor={MAP_COLORS.ink}
            zIndex={Z_INDEX.selectedPin}
          />
        ))}
      {isAnnotated &&
        measurement.points.map((point, index) => (
          <MapDot
            key={index}
            position={point}
            size={16}
            color={MAP_COLORS.casing}
            borderColor={MAP_COLORS.measureLine}
            zIndex={Z_INDEX.measureVertex}
          />
        ))}
    </>
  );
});

import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { useLocation } from "../../context/LocationContext";
import { selectDirectionDeg, selectFix, selectIsStale } from "../../context/locationSelectors";
import { useServices } from "../../context/ServicesContext";
import { computeDestination } from "../../geodesy/greatCircle";
import { useSetting } from "../../hooks/useSettings";
import { formatDistance } from "../../i18n/formatQuantities";
import { MAP_COLORS } from "../../theme/tokens";
import { MapDot } from "./MapDot";
import { MapLabel } from "./MapLabel";
import { Z_INDEX } from "./zIndexes";

const CONE_LENGTH_DP = 56;
const CONE_ARC_OFFSETS_DEG = [-24, -12, 0, 12, 24];
/** iOS re-adds an overlay on every change, so the cone turns in steps. */
const CONE_STEP_DEG = 4;
const MIN_LABELLED_RING_RADIUS_DP = 22;

function selectConeDirectionDeg(state) {
  const directionDeg = selectDirectionDeg(state);
  return directionDeg === null ? null : Math.round(directionDeg / CONE_STEP_DEG) * CONE_STEP_DEG;
}

/** A polygon, because Apple Maps ignores the rotation of a marker. */
function HeadingCone({ center, metersPerDp }) {
  const { Polygon } = useServices().map;
  const directionDeg = useLocation(selectConeDirectionDeg);
  if (directionDeg === null) return null;

  const arc = CONE_ARC_OFFSETS_DEG.map((offsetDeg) =>
    computeDestination(center, directionDeg + offsetDeg, CONE_LENGTH_DP * metersPerDp),
  );
  return (
    <Polygon
      testID="heading-cone"
      positions={[center, ...arc]}
      fillColor={MAP_COLORS.coneFill}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={Z_INDEX.headingCone}
    />
  );
}

function RadiusRing({ center, radiusM, hasLabel }) {
  const { Circle } = useServices().map;
  const { dark } = useTheme();
  const units = useSetting("units");
  const isMapDark = useSetting("mapType") === "hybrid" || dark;
  return (
    <>
      <Circle
        testID="radius-ring"
        center={center}
        radiusM={radiusM}
        strokeColor={isMapDark ? MAP_COLORS.ringOnDark : MAP_COLORS.ringOnLight}
        strokeWidth={1.5}
        fillColor="transparent"
        zIndex={Z_INDEX.ring}
      />
      {hasLabel && (
        <MapLabel
          position={computeDestination(center, 180, radiusM)}
          text={formatDistance(radiusM, units)}
          color={MAP_COLORS.ringOnLight}
          zIndex={Z_INDEX.label}
        />
      )}
    </>
  );
}

/** The user's dot, accuracy circle, cone and rings. Ring labels would intercept measuring taps. */
export const UserLayer = memo(function UserLayer({ metersPerDp, isMeasuring, onDotPress }) {
  const { t } = useTranslation();
  const { Circle } = useServices().map;
  const rings = useSetting("rings");
  const fix = useLocation(selectFix);
  const isStale = useLocation(selectIsStale);
  if (!fix) return null;

  const center = { lat: fix.lat, lon: fix.lon };
  return (
    <>
      {fix.accuracyM !== null && (
        <Circle
          testID="accuracy-circle"
          center={center}
          radiusM={fix.accuracyM}
          fillColor={isStale ? MAP_COLORS.staleAccuracyFill : MAP_COLORS.accuracyFill}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={Z_INDEX.accuracyCircle}
        />
      )}
      {rings.map((radiusM) => (
        <RadiusRing
          key={radiusM}
          center={center}
          radiusM={radiusM}
          hasLabel={!isMeasuring && radiusM / metersPerDp >= MIN_LABELLED_RING_RADIUS_DP}
        />
      ))}
      <HeadingCone center={center} metersPerDp={metersPerDp} />
      <MapDot
        position={center}
        size={20}
        color={isStale ? MAP_COLORS.staleUser : MAP_COLORS.user}
        zIndex={Z_INDEX.userDot}
        accessibilityLabel={t("map.userPosition")}
        onPress={() => onDotPress(center)}
      />
    </>
  );
});

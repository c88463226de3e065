import { useLocation } from "../context/LocationContext";
import { selectFix, selectIsStale } from "../context/locationSelectors";
import { computeBearing, computeDistance } from "../geodesy/greatCircle";
import { formatDistance } from "../i18n/formatQuantities";
import { useSetting } from "./useSettings";

/** Returns the live `{ text, bearingDeg, isStale }` from the user, or null without a fix. */
export function useDistanceTo(position) {
  const units = useSetting("units");
  const fix = useLocation(selectFix);
  const isStale = useLocation(selectIsStale);
  if (!fix) return null;
  return {
    text: formatDistance(computeDistance(fix, position), units),
    bearingDeg: computeBearing(fix, position),
    isStale,
  };
}

import { useLocation } from "../../context/LocationContext";

/** Returns the points of the line or outline. In "fromMe" mode the first one is the live fix. */
export function useMeasuredPoints({ mode, points }) {
  const fix = useLocation((state) => (mode === "fromMe" ? state.fix : null));
  return fix && points.length > 0 ? [fix, ...points] : points;
}

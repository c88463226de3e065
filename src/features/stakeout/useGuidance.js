import { useEffect, useState } from "react";

import { useLocation } from "../../context/LocationContext";
import { selectValidFix } from "../../context/locationSelectors";
import { useServices } from "../../context/ServicesContext";
import { useSetting } from "../../hooks/useSettings";
import { computeGuidance, resolvePhase } from "./guidance";

/** Returns the guidance with its `phase`, or null without a valid fix. Pulses once on arrival. */
export function useGuidance(target) {
  const { haptics } = useServices();
  const displayCrs = useSetting("displayCrs");
  const fix = useLocation(selectValidFix);
  const [previousPhase, setPreviousPhase] = useState("far");
  const guidance = fix && computeGuidance(fix, target, displayCrs);
  const phase = guidance
    ? resolvePhase(previousPhase, guidance.distanceM, guidance.accuracyM)
    : previousPhase;
  if (phase !== previousPhase) setPreviousPhase(phase);
  const hasArrived = phase === "arrived";

  useEffect(() => {
    if (hasArrived) haptics.playPulse();
  }, [haptics, hasArrived]);

  return guidance && { ...guidance, phase };
}

import { useEffect, useRef } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { normalizeSignedAngle } from "../geodesy/angles";

const TURN_ANIMATION = { duration: 200, easing: Easing.out(Easing.quad) };

/** Turns its children clockwise to `angleDeg`, by the shorter direction. */
export function Rotating({ angleDeg, style, ...viewProps }) {
  const rotationDeg = useSharedValue(angleDeg);
  const unwrappedAngleRef = useRef(angleDeg);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  useEffect(() => {
    unwrappedAngleRef.current += normalizeSignedAngle(angleDeg - unwrappedAngleRef.current);
    rotationDeg.set(withTiming(unwrappedAngleRef.current, TURN_ANIMATION));
  }, [angleDeg, rotationDeg]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

import { useEffect } from "react";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const HALF_PERIOD_MS = 500;
const MIN_OPACITY = 0.2;

/** Flashes its children at 1 Hz. Under reduced motion they stay fully visible. */
export function Flashing({ style, ...viewProps }) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

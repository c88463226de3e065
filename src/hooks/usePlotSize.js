import { useWindowDimensions } from "react-native";

const MAX_SIZE = 380;
const HORIZONTAL_MARGIN = 88;
/** The height of the header, the footer and the main figure, which must stay visible. */
const RESERVED_HEIGHT = 400;
const MIN_SIZE = 168;

/** Returns the diameter of a dial or plot that fits the screen beside its figures. */
export function usePlotSize() {
  const { width, height } = useWindowDimensions();
  return Math.max(
    MIN_SIZE,
    Math.min(MAX_SIZE, width - HORIZONTAL_MARGIN, height - RESERVED_HEIGHT),
  );
}

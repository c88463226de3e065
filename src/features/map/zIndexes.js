/** The stacking order of map overlays. Shapes always lie below pins and custom markers. */
export const Z_INDEX = {
  accuracyCircle: 1,
  ring: 2,
  headingCone: 3,
  measureCasing: 4,
  measureLine: 5,
  label: 6,
  pin: 7,
  selectedPin: 8,
  measureVertex: 9,
  userDot: 10,
};

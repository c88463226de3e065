export const RADIUS = { control: 12, card: 16, dialog: 20, pill: 999 };
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOW = "0 2px 10px rgba(15, 23, 42, 0.18)";

export const LIGHT_COLORS = {
  primary: "#2563eb",
  onPrimary: "#ffffff",
  primaryContainer: "#eff6ff",
  onPrimaryContainer: "#2563eb",
  surface: "#ffffff",
  onSurface: "#0f172a",
  onSurfaceVariant: "#475569",
  surfaceDisabled: "#e2e8f0",
  onSurfaceDisabled: "#64748b",
  background: "#f1f5f9",
  outline: "#8392a7",
  outlineVariant: "#e2e8f0",
  success: "#166534",
  successContainer: "#dcfce7",
  warning: "#92400e",
  warningContainer: "#fef3c7",
  error: "#b91c1c",
  onError: "#ffffff",
  errorContainer: "#fef2f2",
  inverseSurface: "#0f172a",
  inverseOnSurface: "#f8fafc",
  inversePrimary: "#93c5fd",
  backdrop: "rgba(15, 23, 42, 0.6)",
  accuracyFill: "rgba(37, 99, 235, 0.14)",
};

export const DARK_COLORS = {
  primary: "#60a5fa",
  onPrimary: "#0f172a",
  primaryContainer: "#1e3a5f",
  onPrimaryContainer: "#93c5fd",
  surface: "#1e293b",
  onSurface: "#f8fafc",
  onSurfaceVariant: "#cbd5e1",
  surfaceDisabled: "#334155",
  onSurfaceDisabled: "#94a3b8",
  background: "#0f172a",
  outline: "#718199",
  outlineVariant: "#334155",
  success: "#86efac",
  successContainer: "#14532d",
  warning: "#fcd34d",
  warningContainer: "#451a03",
  error: "#fca5a5",
  onError: "#450a0a",
  errorContainer: "#450a0a",
  inverseSurface: "#f1f5f9",
  inverseOnSurface: "#0f172a",
  inversePrimary: "#1d4ed8",
  backdrop: "rgba(2, 6, 23, 0.72)",
  accuracyFill: "rgba(96, 165, 250, 0.22)",
};

/** Overlay colours, which depend on the map imagery and not on the theme. */
export const MAP_COLORS = {
  pin: "#dc2626",
  selectedPin: "#2563eb",
  foundPin: "#16a34a",
  user: "#2563eb",
  staleUser: "#64748b",
  accuracyFill: "rgba(59, 130, 246, 0.16)",
  staleAccuracyFill: "rgba(100, 116, 139, 0.2)",
  coneFill: "rgba(59, 130, 246, 0.45)",
  ringOnLight: "#2563eb",
  ringOnDark: "#e2e8f0",
  measureLine: "#c2410c",
  measureFill: "rgba(245, 158, 11, 0.24)",
  casing: "#ffffff",
  ink: "#0f172a",
};

/** Paper's type scale, as [fontSize, lineHeight, fontWeight, letterSpacing]. */
export const TYPE_SCALE = {
  displayMedium: [52, 60, "900", -1],
  headlineLarge: [32, 38, "900", -0.5],
  headlineMedium: [26, 32, "900", -0.3],
  titleLarge: [20, 26, "800", 0],
  titleMedium: [16, 22, "700", 0],
  bodyLarge: [16, 22, "400", 0],
  bodyMedium: [14, 20, "400", 0],
  bodySmall: [13, 18, "400", 0],
  labelLarge: [15, 20, "700", 0],
  labelMedium: [13, 18, "700", 0],
  labelSmall: [12, 16, "700", 0.6],
};

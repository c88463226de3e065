const fs = require("node:fs");
const path = require("node:path");

const APPLICATION_ID = "app.orosimo";
const PRIMARY_COLOR = "#2563eb";
const LIGHT_BACKGROUND_COLOR = "#f1f5f9";
const DARK_BACKGROUND_COLOR = "#0f172a";

// The app never requests motion access, but expo-location links the API and the App Store rejects
// a build without its text. "Save Image" in the share sheet needs the photo library text.
const IOS_USAGE_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Orosimo shows where you are and how far each point is, only while the app is open.",
    NSMotionUsageDescription: "Orosimo uses the phone's sensors to show which way you are facing.",
    NSPhotoLibraryAddUsageDescription: "Orosimo saves a map picture when you choose Save Image.",
  },
  el: {
    NSLocationWhenInUseUsageDescription:
      "Το Orosimo δείχνει πού βρίσκεστε και πόσο απέχει κάθε σημείο, μόνο όσο η εφαρμογή είναι ανοιχτή.",
    NSMotionUsageDescription:
      "Το Orosimo χρησιμοποιεί τους αισθητήρες του τηλεφώνου για να δείχνει προς τα πού κοιτάτε.",
    NSPhotoLibraryAddUsageDescription:
      "Το Orosimo αποθηκεύει μια εικόνα του χάρτη όταν επιλέγετε «Αποθήκευση εικόνας».",
  },
};

/** "Open with Orosimo": the formats that iOS does not declare itself. */
const GEOGRAPHIC_FILE_TYPES = [
  {
    extension: "kml",
    mimeType: "application/vnd.google-earth.kml+xml",
    uti: "com.google.earth.kml",
    parentUti: "public.xml",
  },
  {
    extension: "kmz",
    mimeType: "application/vnd.google-earth.kmz",
    uti: "com.google.earth.kmz",
    parentUti: "public.data",
  },
  {
    extension: "gpx",
    mimeType: "application/gpx+xml",
    uti: "com.topografix.gpx",
    parentUti: "public.xml",
  },
  {
    extension: "geojson",
    mimeType: "application/geo+json",
    uti: "public.geojson",
    parentUti: "public.json",
  },
];

const OPENED_UTIS = [
  ...GEOGRAPHIC_FILE_TYPES.map(({ uti }) => uti),
  "public.comma-separated-values-text",
  "public.tab-separated-values-text",
  "public.plain-text",
  "public.json",
];

const OPENED_MIME_TYPES = [
  ...GEOGRAPHIC_FILE_TYPES.map(({ mimeType }) => mimeType),
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  // Mail and file apps give GPX and GeoJSON files one of these generic types.
  "application/json",
  "application/xml",
  "text/xml",
  "application/octet-stream",
];

/**
 * Reads the generated manifest, not GOOGLE_MAPS_API_KEY: Gradle and the development server
 * evaluate this file again, in an environment that may differ from that of `expo prebuild`.
 */
function hasAndroidMapsKey(projectRoot) {
  const manifestPath = path.join(projectRoot, "android/app/src/main/AndroidManifest.xml");
  return (
    fs.existsSync(manifestPath) &&
    fs.readFileSync(manifestPath, "utf8").includes("com.google.android.geo.API_KEY")
  );
}

module.exports = ({ projectRoot }) => ({
  name: "Orosimo",
  slug: "orosimo",
  // Without a scheme, the development client adds its own only to the "Open with" intent filter,
  // where no link can match it.
  scheme: "orosimo",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: PRIMARY_COLOR,
  locales: { en: { ios: IOS_USAGE_TEXTS.en }, el: { ios: IOS_USAGE_TEXTS.el } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // Keeps an iPad in portrait: the compass heading refers to the portrait top edge.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_USAGE_TEXTS.en,
      // iOS then delivers a copy, and the app never touches the user's own file.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Point list",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: OPENED_UTIS,
        },
      ],
      UTImportedTypeDeclarations: GEOGRAPHIC_FILE_TYPES.map((fileType) => ({
        UTTypeIdentifier: fileType.uti,
        UTTypeDescription: fileType.extension.toUpperCase(),
        UTTypeConformsTo: [fileType.parentUti],
        UTTypeTagSpecification: {
          "public.filename-extension": [fileType.extension],
          "public.mime-type": [fileType.mimeType],
        },
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        // No file:// scheme: reading such a URI needs the storage permission.
        data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    [
      "expo-location",
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ["expo-localization", { supportedLocales: Object.keys(IOS_USAGE_TEXTS) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: hasAndroidMapsKey(projectRoot) },
});

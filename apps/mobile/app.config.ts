import type { ExpoConfig } from "expo/config";

const NIGHT = "#121212";
const appId = process.env.FUTSAL_APP_ID ?? "np.futsal.app";

// The plugin uploads source maps during a release build, which needs a Sentry project.
const sentryPlugins = process.env.SENTRY_PROJECT ? ["@sentry/react-native/expo"] : [];

const config: ExpoConfig = {
  name: "Futsal",
  slug: "futsal",
  description: "Find, book and run futsal courts in Nepal.",
  version: "0.1.0",
  scheme: "futsal",
  orientation: "portrait",
  icon: "./assets/icon.png",
  backgroundColor: NIGHT,
  userInterfaceStyle: "light",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: NIGHT,
    },
    // Expo's template asks for these. Pictures come through the system's picker, which needs none.
    // WRITE_EXTERNAL_STORAGE stays, since the camera does not open without it before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: NIGHT },
  plugins: [
    "expo-router",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: NIGHT }],
    ["expo-notifications", { icon: "./assets/notification.png" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Futsal uses the photos you choose for your posts, profile and venues.",
        cameraPermission: "Futsal uses the camera when you take a photo to post.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Futsal uses your location to show the nearest courts and to place your venue on the map.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
      },
    ],
    ...sentryPlugins,
  ],
  extra: { hasMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

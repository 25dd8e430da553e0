// Expo cannot import TypeScript from its config, so two brand colours are repeated here.
const CANVAS_COLOR = "#0B0F0D";
const BRAND_COLOR = "#0B5D3B";
const APPLICATION_ID = "app.copaviva";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = apiUrl?.startsWith("https:") ? new URL(apiUrl).hostname : undefined;

/** `rootDirectory` leads from the Expo project to the repository root, where the assets are. */
function createAppConfig(rootDirectory) {
  const getImagePath = (name) => `${rootDirectory}/assets/images/${name}.png`;
  return {
    name: "Copaviva",
    slug: "copaviva",
    scheme: "copaviva",
    version: "1.0.0",
    platforms: ["ios", "android", "web"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: CANVAS_COLOR,
    icon: getImagePath("icon"),
    locales: { "pt-BR": `${rootDirectory}/assets/locales/pt-BR.json` },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        ITSAppUsesNonExemptEncryption: false,
        NSPhotoLibraryAddUsageDescription:
          "Copaviva saves the artwork that you choose to your photos.",
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath("adaptive-icon"),
        monochromeImage: getImagePath("adaptive-icon"),
        backgroundColor: BRAND_COLOR,
      },
      intentFilters: linkHost
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: ["/championship", "/invite", "/link", "/organizer"].map((pathPrefix) => ({
                scheme: "https",
                host: linkHost,
                pathPrefix,
              })),
            },
          ]
        : [],
    },
    web: { output: "single", favicon: getImagePath("favicon"), themeColor: CANVAS_COLOR },
    plugins: [
      "expo-router",
      "expo-font",
      "@react-native-community/datetimepicker",
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: ["en", "pt-BR"] }],
      [
        "expo-splash-screen",
        { image: getImagePath("splash"), imageWidth: 160, backgroundColor: CANVAS_COLOR },
      ],
      [
        "expo-image-picker",
        {
          photosPermission:
            "Copaviva opens your photos so that you can choose logos and gallery pictures.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Copaviva uses your location to list championships near you.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}

module.exports = { createAppConfig };

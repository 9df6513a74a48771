// Build settings come from the environment. See docs/configuration.md.
const bundleId = process.env.MOONWAKE_BUNDLE_ID ?? 'com.example.moonwake';
const buildNumber = process.env.MOONWAKE_BUILD_NUMBER ?? '1';
const passkeyDomain = process.env.MOONWAKE_PASSKEY_DOMAIN;
const NIGHT_COLOR = '#0F111A';
const MICROPHONE_PERMISSION =
  'Moonwake uses the microphone to record your dream and write it out for you.';

module.exports = {
  name: 'Moonwake',
  slug: 'moonwake',
  scheme: 'moonwake',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: bundleId,
    buildNumber,
    associatedDomains: passkeyDomain
      ? [`webcredentials:${passkeyDomain}`]
      : undefined,
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: bundleId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.MOONWAKE_GOOGLE_SERVICES_FILE,
    // The journal is private, and the server restores it on a new phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/mark.png'),
      monochromeImage: require.resolve('./assets/mark.png'),
      backgroundColor: NIGHT_COLOR,
    },
  },
  plugins: [
    ['expo-router', {sitemap: false}],
    'expo-font',
    'expo-localization',
    'expo-image',
    ['expo-notifications', {icon: require.resolve('./assets/mark.png')}],
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/mark.png'),
        imageWidth: 240,
        backgroundColor: NIGHT_COLOR,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Moonwake uses the camera to take the photo that places your face in your dream images.',
        photosPermission:
          'Moonwake uses the photo that you choose to place your face in your dream images.',
        // `false` would remove RECORD_AUDIO from the whole app.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    require.resolve('./plugins/withAsyncStorageSize'),
  ],
  extra: {apiUrl: process.env.MOONWAKE_API_URL},
};

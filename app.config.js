const resolveAsset = (fileName) => require.resolve(`./assets/${fileName}`);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Alongside',
  slug: 'alongside',
  description: 'Duchenne care, together',
  scheme: 'alongside',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'org.alongside.app',
    supportsTablet: true,
    // Dose reminders break through Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'org.alongside.app',
    allowBackup: false,
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#27742C',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-localization',
    [
      'expo-notifications',
      {
        icon: resolveAsset('notification-icon.png'),
        color: '#27742C',
        enableRemoteNotifications: false,
      },
    ],
    'expo-sqlite',
    [
      'expo-image-picker',
      {
        photosPermission: 'Alongside uses the photos that you choose for a post.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Alongside rounds your location to about 10 km to find members nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-light.png'),
        imageWidth: 120,
        backgroundColor: '#F7F8FA',
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: '#1C1C1E' },
      },
    ],
  ],
};

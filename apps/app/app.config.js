const { withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');

const APPLICATION_ID = 'org.reliefmap.app';
const INK = '#14181f';

/** What iOS says when it asks for a permission. All but the English is machine-translated. */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Relief Map puts your posts where you are and shows what is near you. The public sees the place only to about 100 m.',
    NSLocalNetworkUsageDescription:
      'Relief Map connects to a server on this network when there is no internet.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Relief Map sitúa sus publicaciones donde usted está y muestra lo que hay cerca. El público ve el lugar con un margen de unos 100 m.',
    NSLocalNetworkUsageDescription:
      'Relief Map se conecta a un servidor de esta red cuando no hay internet.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Relief Map place vos publications là où vous êtes et montre ce qui est proche. Le public ne voit le lieu qu’à 100 m près environ.',
    NSLocalNetworkUsageDescription:
      'Relief Map se connecte à un serveur de ce réseau quand il n’y a pas d’internet.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription:
      'يضع Relief Map منشوراتك حيث أنت ويعرض ما هو قريب منك. يرى العموم المكان بدقة 100 م تقريبًا فقط.',
    NSLocalNetworkUsageDescription: 'يتصل Relief Map بخادم على هذه الشبكة عند انقطاع الإنترنت.',
  },
};

/** Notifications are local, so the app needs no push certificate to be signed. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

module.exports = {
  name: 'Relief Map',
  slug: 'reliefmap',
  version,
  scheme: 'reliefmap',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(REASONS).map(([code, ios]) => [code, { ios }])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // A shelter's server is plain HTTP on the local network; everything else needs TLS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ...REASONS.en,
    },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds addresses and messages, which do not belong in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    withoutPushEntitlement,
    // Android cannot allow plain HTTP for address ranges, only for named hosts or for all.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    // With `supportsRTL`, this plugin would undo the direction of a chosen language at each start.
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: '#b3121b' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: INK },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
  ],
};

import packageJson from './package.json' with { type: 'json' };
import { SPLASH_MARK_SIZE } from './src/lib/brand.js';
import { COLORS_BY_SCHEME } from './src/lib/colors.js';
import { WIDGET_NAMES } from './src/widgets/widget-names.js';

const APPLICATION_ID = 'app.holdfast.wallet';
const { light, dark } = COLORS_BY_SCHEME;

const WIDGETS = [
  { name: WIDGET_NAMES.balance, description: 'Your Savings and Spending in one figure.' },
  { name: WIDGET_NAMES.fees, description: 'On-chain fees, and whether it is a good time to send.' },
];

const IOS_WIDGETS = WIDGETS.map((widget) => ({
  ...widget,
  displayName: widget.name,
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
}));

const ANDROID_WIDGETS = WIDGETS.map((widget) => ({
  ...widget,
  label: widget.name,
  minWidth: '160dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  updatePeriodMillis: 30 * 60 * 1000,
}));

export default {
  name: 'Holdfast',
  slug: 'holdfast',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  scheme: ['holdfast', 'bitcoin', 'lightning'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Holdfast can connect to your own Bitcoin server or Lightning node on your network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.background,
    },
    // Added by the project template or by libraries, and used by no feature.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_NETWORK_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-no-remote-services.cjs',
    './plugins/with-no-android-backup.cjs',
    './plugins/with-no-http-cache.cjs',
    './plugins/with-no-recents-preview.cjs',
    './plugins/with-private-widget-images.cjs',
    './plugins/with-single-location-permission.cjs',
    './plugins/with-system-keyboard.cjs',
    './plugins/with-wake-to-pay.cjs',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: SPLASH_MARK_SIZE,
        backgroundColor: light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.background },
      },
    ],
    // The text is English. A right-to-left phone would otherwise mirror keypads and word lists.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Holdfast uses Face ID to unlock your wallet.' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Holdfast uses the camera to scan payment QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Holdfast shows places near you that accept bitcoin. Your position is not stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Holdfast uses Bluetooth to talk to your signing device.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.onchain }],
    '@rnmapbox/maps',
    'expo-background-task',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
  ],
};

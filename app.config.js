const { fixedColors, themes } = require('./src/constants/colors');
const permissionTexts = require('./assets/permissions/en.json').ios;

module.exports = {
  name: 'Zumrud',
  slug: 'zumrud',
  scheme: 'zumrud',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Android's date picker and text selection handles.
  primaryColor: themes.light.accent,
  locales: {
    az: './assets/permissions/az.json',
    en: './assets/permissions/en.json',
    ru: './assets/permissions/ru.json',
  },
  ios: {
    bundleIdentifier: 'az.zumrud.app',
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'az.zumrud.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: fixedColors.ink,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-contacts', { contactsPermission: permissionTexts.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['az', 'en', 'ru'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 96, backgroundColor: fixedColors.ink },
    ],
    // With no key at all, Android crashes on opening a map. An invalid key only leaves it blank.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY || 'unset' }],
    '@react-native-community/datetimepicker',
  ],
};

const { version } = require('./package.json');

const BACKGROUND_COLOR = '#0A1428';
const ACCENT_COLOR = '#F5B83D';

/** `authDomain` is the host of Firebase's password reset links, which the app claims. */
function buildAppConfig({ name, applicationId, assetDirectory, authDomain, googleServicesFile }) {
  const { ios: permissionTexts } = require('./assets/locales/en.json');
  const linkHosts = authDomain ? [authDomain] : [];

  return {
    name,
    version,
    slug: 'bingpan',
    scheme: 'bingpan',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    locales: { ko: `${assetDirectory}/locales/ko.json`, en: `${assetDirectory}/locales/en.json` },
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      googleServicesFile,
      // A backup would copy the refresh token in AsyncStorage to another device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
      })),
    },
    plugins: [
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/adaptive-icon.png`, imageWidth: 220, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR }],
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      'expo-font',
      '@react-native-community/datetimepicker',
    ],
  };
}

module.exports = () =>
  buildAppConfig({
    name: 'Bingpan',
    applicationId: 'kr.bingpan.app',
    assetDirectory: './assets',
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  });
module.exports.buildAppConfig = buildAppConfig;

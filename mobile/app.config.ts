import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APP_ID = 'app.reelbout';
const BLACK = '#000000';
const LINK_PATHS = ['/poll/', '/join/', '/u/', '/showdown'];

// A phone build is tied to one server, whose https links open the app.
const serverUrl = process.env.PUBLIC_URL?.replace(/\/+$/, '');
const isHttps = serverUrl !== undefined && serverUrl.startsWith('https://');
const linkHosts = isHttps ? [new URL(serverUrl).host] : [];

const image = (name: string): string => path.join(__dirname, 'assets/images', name);

/** Android gives AsyncStorage 6 MB unless told otherwise. */
const withAsyncStorageSizeLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '128' }] };
  });

function assertHttpsServerUrl<Config>(config: Config): Config {
  if (serverUrl && !isHttps) {
    throw new Error(
      `PUBLIC_URL must start with https://, got "${serverUrl}". Native release builds block cleartext HTTP.`,
    );
  }
  return config;
}

/** Mods run only in `expo prebuild`, so the web build and the dev server still accept an http PUBLIC_URL. */
const withHttpsCheck: ConfigPlugin = (config) =>
  withInfoPlist(withAndroidManifest(config, assertHttpsServerUrl), assertHttpsServerUrl);

const appConfig: ExpoConfig = {
  name: 'Reelbout',
  slug: 'reelbout',
  version: '1.0.1',
  scheme: 'reelbout',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: image('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    // The template and some libraries ask for these. The system's pickers need none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: image('adaptive-icon.png'),
      monochromeImage: image('monochrome-icon.png'),
      backgroundColor: BLACK,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { favicon: path.relative(process.cwd(), image('favicon.png')), themeColor: BLACK, lang: 'en' },
  // Not expo-secure-store's: its backup rules would leave the votes out of Android's backups.
  plugins: [
    ['expo-splash-screen', { image: image('splash-icon.png'), imageWidth: 160, backgroundColor: BLACK }],
    'expo-font',
    ['expo-local-authentication', { faceIDPermission: 'Reelbout uses Face ID to unlock the app.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Reelbout uses the photo you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-web-browser',
  ],
  extra: { serverUrl },
};

export default withHttpsCheck(withAsyncStorageSizeLimit(appConfig));

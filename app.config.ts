import type { ConfigContext, ExpoConfig } from 'expo/config';
import { FIREBASE_FILES, hasFirebase } from './scripts/firebase';

/** Adds crash reports to app.json when the Firebase files are there. Its plugins fail without them. */
export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (!hasFirebase()) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
  };
}

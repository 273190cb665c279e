import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const applicationId = () => Constants.expoConfig?.android?.package ?? '';

export const versionSummary = () =>
  `app ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;

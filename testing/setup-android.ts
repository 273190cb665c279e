import 'react-native-gesture-handler/jestSetup';

import { PermissionsAndroid, Platform } from 'react-native';

import { device } from '@/stand-in/device';
import { PermissionsAndroid as standInPermissions } from '@/stand-in/permissions-android';

// Scans and saves go on behind a test's back, as they do behind a user's, so updates can't all be inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// React hands an error that no boundary caught to this function, and would otherwise drop it.
const uncaught = [];
globalThis.reportError = (error) => uncaught.push(error);
afterEach(() => {
  const [first] = uncaught.splice(0);
  if (first) throw first;
});

Object.assign(PermissionsAndroid, standInPermissions);
Object.defineProperty(Platform, 'Version', { get: () => globalThis.standInDevice && device().apiLevel });

// Reading every document would start a WebView in each test. A test of searching calls jest.unmock for this.
jest.mock('@/services/text-indexing', () => ({ updateTextIndex: async () => undefined }));

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The library's mock lacks one hook, and its animated ref is an object where the real one is a function.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useAnimatedRef: () => require('react').useState(() => () => null)[0],
  useComposedEventHandler: () => undefined,
}));

// Nothing is laid out here, so lists are told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(70),
  };
});

// What the system shows on the app's behalf. Tests set the user's answers here, and read what was shown.
import { nativeCall, rejection } from './bridge';
import { device, deviceState } from './device';

export const systemScreens = deviceState('system-screens', () => ({
  /** The settings pages that this device has. */
  settingsPages: new Set([
    'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
    'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION',
    'android.settings.APPLICATION_DETAILS_SETTINGS',
  ]),
  openedPages: [] as { action: string; data?: string }[],
  /** What the user answers when asked for storage access. */
  storageAnswer: 'granted' as 'granted' | 'denied' | 'never_ask_again',
  /** The content URIs that the user picks next. None cancels. */
  nextPick: [] as string[],
  /** The real file that "save as" writes next. Null cancels. */
  nextSaveAs: null as string | null,
  /** The libraries that are waiting for a screen's result. */
  waiting: new Set<string>(),
  shared: [] as { path: string; mimeType?: string }[],
  /** The files of each share sheet that took several. Null is one that the provider can't serve. */
  sharedTogether: [] as (string | null)[][],
  /** The data of the VIEW intent that started the activity. */
  launchIntentUrl: null as string | null,
  /** The data of the VIEW intent that last reached the app. */
  lastIntentUrl: null as string | null,
  urlListeners: new Set<(event: { url: string }) => void>(),
}));

/** A library waits for one screen at a time, and rejects a call in between with a code of its own. */
export async function screenForResult<T>(busyCode: string, show: () => T): Promise<T> {
  const { waiting } = systemScreens();
  if (waiting.has(busyCode)) throw rejection(busyCode, 'Already in progress');
  waiting.add(busyCode);
  return nativeCall(show).finally(() => waiting.delete(busyCode));
}

export function openSettingsPage(action: string, data?: string): void {
  if (!systemScreens().settingsPages.has(action))
    throw new Error(`No Activity found to handle Intent { act=${action} }`);
  systemScreens().openedPages.push({ action, data });
}

export function answerStorageQuestion() {
  device().storageGranted = systemScreens().storageAnswer === 'granted';
  return systemScreens().storageAnswer;
}

/** Makes a real file readable through a content URI, as another app's provider would. */
export function provide(uri: string, file: string, displayName?: string): string {
  device().providers.set(uri, { file, displayName });
  return uri;
}

/** Sends a VIEW intent. If the app is not running, it is there when the app starts. */
export function openWith(url: string): void {
  systemScreens().lastIntentUrl = url;
  if (systemScreens().urlListeners.size === 0) systemScreens().launchIntentUrl = url;
  systemScreens().urlListeners.forEach((listener) => listener({ url }));
}

/** expo-linking stores the launch intent again at each `onCreate`, as after a change of font size. */
export function recreateActivity(): void {
  systemScreens().lastIntentUrl = systemScreens().launchIntentUrl ?? systemScreens().lastIntentUrl;
}

/** Takes the user's pick, as URIs with what their providers say of them. */
export function takePick() {
  return systemScreens()
    .nextPick.splice(0)
    .map((uri) => ({ uri, name: device().providers.get(uri)?.displayName ?? null }));
}

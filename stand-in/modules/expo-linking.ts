// After ExpoLinkingModule.kt and Linking.ts of expo-linking 55.
import { nativeCall } from '../bridge';
import { openSettingsPage, systemScreens } from '../system-screens';

/** Gives the same URL until it is cleared. */
export const getLinkingURL = () => systemScreens().lastIntentUrl;

export function clearInitialURL(): void {
  systemScreens().lastIntentUrl = null;
}

export function addEventListener(_type: 'url', listener: (event: { url: string }) => void) {
  const { urlListeners } = systemScreens();
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
}

/** Resolves at once, while the user is still on the page. */
export const openSettings = () =>
  nativeCall(() => openSettingsPage('android.settings.APPLICATION_DETAILS_SETTINGS'));

export const createURL = (path: string) => `pdfofficeviewer://${path}`;

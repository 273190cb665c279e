// After IntentLauncherModule.kt of expo-intent-launcher 55.
import { answerStorageQuestion, openSettingsPage, screenForResult } from '../system-screens';

export const ActivityAction = {
  MANAGE_APP_ALL_FILES_ACCESS_PERMISSION: 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
  MANAGE_ALL_FILES_ACCESS_PERMISSION: 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION',
};

/** Resolves when the user comes back, with a result code that says nothing of what they chose. */
export const startActivityAsync = (action: string, { data }: { data?: string } = {}) =>
  screenForResult('E_ACTIVITY_ALREADY_STARTED', () => {
    openSettingsPage(action, data);
    answerStorageQuestion();
    return { resultCode: 0 };
  });

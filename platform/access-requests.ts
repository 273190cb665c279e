import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { PermissionsAndroid } from 'react-native';

import { cancelled, refused } from '@/lib/utils/errors';

import { applicationId } from './application-id';
import { LEGACY_PERMISSIONS, usesAllFilesAccess } from './storage-grant';
import { isAlreadyOpen } from './system-screen';
import type { AccessRequests } from './types';

/** Some makers leave out this app's own page, and a few the list of all apps as well. */
const ALL_FILES_PAGES = [
  () =>
    startActivityAsync(ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION, {
      data: `package:${applicationId()}`,
    }),
  () => startActivityAsync(ActivityAction.MANAGE_ALL_FILES_ACCESS_PERMISSION),
  () => Linking.openSettings(),
];

async function openAllFilesPage(): Promise<void> {
  for (const open of ALL_FILES_PAGES) {
    try {
      await open();
      return;
    } catch (error) {
      if (isAlreadyOpen(error)) throw cancelled();
    }
  }
  throw refused('This device has no page for all-files access. You can still pick files one at a time.');
}

async function askForStorage(): Promise<void> {
  const answers = await PermissionsAndroid.requestMultiple([...LEGACY_PERMISSIONS]);
  // After "Don't ask again" the system shows nothing, and only the app's settings page can grant.
  if (Object.values(answers).includes('never_ask_again')) await Linking.openSettings();
}

export const accessRequests: AccessRequests = {
  explanation:
    'All-files access lets this app list, open and edit your documents. It is used for nothing else, and nothing leaves your phone.',
  requests: [
    { label: 'Allow access', ask: () => (usesAllFilesAccess() ? openAllFilesPage() : askForStorage()) },
  ],
};

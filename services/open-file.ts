import { router } from 'expo-router';

import { shareFile } from '@/platform/share';
import { showError } from '@/stores/notices';

import { pickFileToOpen } from './recent';

export const openFile = (path: string) => router.push({ pathname: '/viewer', params: { path } });

export const openPicture = (path: string) => router.push({ pathname: '/picture', params: { path } });

export const share = (path: string) => void shareFile(path).catch(showError);

export async function pickAndOpenFile(): Promise<void> {
  const path = await pickFileToOpen().catch(showError);
  if (path) openFile(path);
}

import { router } from 'expo-router';

import { showError } from '@/stores/notices';
import { pickFileToOpen } from '@/stores/recent';

export const openFile = (path: string) => router.push({ pathname: '/viewer', params: { path } });

export async function pickAndOpenFile(): Promise<void> {
  const path = await pickFileToOpen().catch(showError);
  if (path) openFile(path);
}

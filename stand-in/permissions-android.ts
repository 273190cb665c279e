// React Native's PermissionsAndroid, for the storage permissions. From Android 11 they say nothing of all-files access.
import { nativeCall } from './bridge';
import { device } from './device';
import { answerStorageQuestion } from './system-screens';

export const PermissionsAndroid = {
  check: (_permission: string) => nativeCall(() => device().apiLevel < 30 && device().storageGranted),
  requestMultiple: (permissions: string[]) =>
    nativeCall(() => {
      const answer = device().apiLevel < 30 ? answerStorageQuestion() : 'never_ask_again';
      return Object.fromEntries(permissions.map((permission) => [permission, answer]));
    }),
};

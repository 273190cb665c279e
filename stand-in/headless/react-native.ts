// The parts of React Native that the adapters use, for code that runs with no screen.
import { device } from '../device';

export { PermissionsAndroid } from '../permissions-android';

export const Platform = {
  OS: 'android',
  get Version() {
    return device().apiLevel;
  },
};

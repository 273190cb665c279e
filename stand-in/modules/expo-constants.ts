import { PACKAGE_NAME } from '../device';

export default { expoConfig: { android: { package: PACKAGE_NAME } } };

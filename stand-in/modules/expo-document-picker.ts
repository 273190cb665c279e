// After DocumentPickerModule.kt of expo-document-picker 55, with copyToCacheDirectory off.
import { nativeCall } from '../bridge';
import { takePick } from '../system-screens';

export const getDocumentAsync = () =>
  nativeCall(() => {
    const assets = takePick().map(({ uri, name }) => ({ uri, name: name ?? '' }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  });

// After DocumentPickerModule.kt of expo-document-picker 55, with copyToCacheDirectory off.
import { screenForResult, takePick } from '../system-screens';

export const getDocumentAsync = () =>
  screenForResult('ERR_PICKING_IN_PROGRESS', () => {
    const assets = takePick().map(({ uri, name }) => ({ uri, name: name ?? '' }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  });

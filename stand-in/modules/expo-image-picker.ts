// After MediaHandler.kt and ImageLibraryContract.kt of expo-image-picker 55.
import { nativeCall } from '../bridge';
import { cachedImage, cameraAndGallery } from '../pictures';

/** Each picked file is copied into the cache under a made-up name. Those past the limit are dropped. */
export const launchImageLibraryAsync = ({ selectionLimit = 0 }) =>
  nativeCall(() => {
    const picked = cameraAndGallery()
      .nextPick.splice(0)
      .slice(0, selectionLimit || undefined);
    const assets = picked.map(({ name, bytes }) => ({
      ...cachedImage('ImagePicker', bytes),
      fileName: name,
    }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  });

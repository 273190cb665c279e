import { Asset } from 'expo-asset';

/** On Android, the file:// address of a copy in the cache. In the browser, the page's own address. */
export async function enginePageAddress(): Promise<string> {
  const asset = await Asset.fromModule(require('../../assets/generated/pdf-engine.html')).downloadAsync();
  return asset.localUri!;
}

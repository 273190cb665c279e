// After AssetModule.kt of expo-asset 55. Where Metro gives an asset's number, `require` here gives its path.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { toFileUri } from '@/lib/files/paths';

import { nativeCall } from '../bridge';
import { device } from '../device';

// For the command line. Jest uses ../asset-transform.js.
createRequire(__filename).extensions['.ttf'] = (asset, file) => (asset.exports = file);

export class Asset {
  readonly uri: string;
  localUri: string | null = null;
  downloaded = false;

  constructor(uri: string) {
    this.uri = uri;
  }

  /** Jest's Android preset gives a number for the assets that only native code reads. */
  static fromModule = (asset: string | number) => new Asset(String(asset));
  static fromURI = Asset.fromModule;

  downloadAsync(): Promise<this> {
    return nativeCall(() => {
      const copy = path.join(device().cacheDir, `ExponentAsset-${path.basename(this.uri)}`);
      if (path.isAbsolute(this.uri)) fs.copyFileSync(this.uri, copy);
      this.localUri = toFileUri(copy);
      this.downloaded = true;
      return this;
    });
  }
}

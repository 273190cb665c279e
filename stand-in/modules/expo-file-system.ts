// After FileSystemFile.kt, FileSystemFileHandle.kt and FilePermissionService.kt of expo-file-system 55.
import fs from 'node:fs';

import { fromFileUri, isInside } from '@/lib/files/paths';

import { nativeCall } from '../bridge';
import { device } from '../device';
import * as disk from '../disk';
import { sharedObjectId } from '../shared-objects';

export class File {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  /** Outside the app's own folders, the permission is judged by the file itself, which must exist. */
  private permittedPath(permission: 'READ' | 'WRITE'): string {
    if (!/^file:\/\/\/([\w!$&'()*+,\-./:;=@~]|%[\dA-F]{2})*$/i.test(this.uri)) {
      throw new Error(`Illegal character in path: ${this.uri}`);
    }
    const path = fromFileUri(this.uri);
    const allows = permission === 'READ' ? disk.canRead : disk.canWrite;
    if (isInside(path, device().appData) || allows(path)) return path;
    throw new Error(`Missing '${permission}' permission for accessing the file.`);
  }

  bytes(): Promise<Uint8Array> {
    const resolve = sharedObjectId(this);
    return nativeCall(() => {
      const bytes = disk.read(resolve().permittedPath('READ'));
      // Kotlin's readBytes fills a buffer and then copies it.
      if (2 * bytes.length > device().javaHeapBytes) throw new Error('java.lang.OutOfMemoryError');
      return new Uint8Array(bytes);
    });
  }

  get exists(): boolean {
    const path = fromFileUri(this.uri);
    return disk.canRead(path) && !disk.isDirectory(path);
  }

  /** Always in mode "rw", which fails on read-only storage and creates a missing file. */
  open() {
    const path = fromFileUri(this.uri);
    if (!fs.existsSync(path)) disk.write(path, new Uint8Array());
    if (!disk.canWrite(path)) throw new disk.OpenFailure(path, 'EACCES');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(disk.read(path, this.offset, length));
        this.offset += bytes.length;
        return bytes;
      },
      close() {},
    };
  }

  write(bytes: Uint8Array, { append = false } = {}): void {
    disk.writeWhatFits(this.permittedPath('WRITE'), bytes, append);
  }
}

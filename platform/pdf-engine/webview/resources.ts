import { unzipSync } from 'fflate';

import { fromBase64 } from './bridge';

const zip = fromBase64(document.getElementById('resources')!.textContent!);

export function resource(name: string): Uint8Array<ArrayBuffer> {
  const bytes = unzipSync(zip, { filter: (entry) => entry.name === name })[name];
  if (!bytes) throw new Error(`The PDF engine has no ${name}`);
  return bytes as Uint8Array<ArrayBuffer>;
}

/** What pdf.js asks for its fonts, character maps and decoders. */
export class PackedResources {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return resource(filename);
  }
}

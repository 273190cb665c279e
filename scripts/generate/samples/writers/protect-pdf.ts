import { PDFHexString, PDFRawStream, PDFStream, type PDFDocument } from 'pdf-lib';

import { md5 } from '@/lib/crypto/md5';
import { rc4 } from '@/lib/crypto/rc4';
import { u16, u32 } from '@/testing/fixtures/office-binary';

const PADDING = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex');
const ALLOWS_ALL = -4;

const digest = (length: number, ...parts: Uint8Array[]) => md5(Buffer.concat(parts)).subarray(0, length);
const hex = (bytes: Uint8Array) => PDFHexString.of(Buffer.from(bytes).toString('hex'));

/** Revision 2 of the standard security handler, which needs no random bytes. Only for a document without strings. */
export async function protect(document: PDFDocument, password: string): Promise<void> {
  await document.flush();
  const { context } = document;
  const padded = Buffer.concat([Buffer.from(password), PADDING], 32);
  const owner = rc4(digest(5, padded), padded);
  const id = digest(16, owner);
  const key = digest(5, padded, owner, u32(ALLOWS_ALL), id);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue;
    const objectKey = digest(10, key, u32(ref.objectNumber).subarray(0, 3), u16(0));
    object.updateDict();
    context.assign(ref, PDFRawStream.of(object.dict, rc4(objectKey, object.getContents())));
  }
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: ALLOWS_ALL, O: hex(owner), U: hex(rc4(key, PADDING)) }),
  );
}

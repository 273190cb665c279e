import { toHex } from '@exodus/bytes/hex.js';
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFRawStream,
  type PDFName,
  type PDFObject,
} from 'pdf-lib';

import { CannotOpenError } from '@/lib/errors';
import type { Pacer, Work } from '@/lib/pacer';

import { dictAt, hasName, isText, itemsAt, key, numberAt } from '../file/objects';
import type { PdfFile } from '../file/read-file';
import { bytesOf, textOf } from '../file/syntax';
import type { Protection } from '../file/write-file';
import { PasswordError } from '../password-error';
import { aesEncryption, atOnce, decryption, objectKey, paced, type Method } from './ciphers';
import { findFileKey, newAes128Lock, type Lock } from './fork';
import { findRevision6Key } from './revision-6';

const METHODS: Record<string, Method> = { '/V2': 'rc4', '/AESV2': 'aes-128', '/AESV3': 'aes-256' };

function methodOf(dict: PDFDict, use: 'StmF' | 'StrF'): Method {
  if ((numberAt(dict, 'V') ?? 0) < 4) return 'rc4';
  const filter = dictAt(dict, 'CF')?.lookup(dict.lookup(key(use)) as PDFName);
  return (filter instanceof PDFDict && METHODS[String(filter.lookup(key('CFM')))]) || 'none';
}

/** The syntax of a dictionary that stands alone, with what it refers to written in place. */
function standalone(dict: PDFDict): string {
  const entries = dict.keys().map((name) => {
    const value = dict.lookup(name);
    return `${name} ${value instanceof PDFDict ? standalone(value) : (value ?? 'null')}`;
  });
  return `<<${entries.join('')}>>`;
}

/** As bytes, starting with none. Before AES-256, a program could choose between Latin-1 and UTF-8. */
function spellingsOf(password: string, revision: number): Set<string> {
  const forms = ['', password, password.normalize('NFKC')];
  const inLatin1 = revision < 5 ? forms.filter((form) => !/[^\0-\xff]/.test(form)) : [];
  return new Set([...inLatin1, ...forms.map((form) => textOf(new TextEncoder().encode(form)))]);
}

async function openLock(dict: PDFDict, fileId: Uint8Array, password: string, pacer: Pacer) {
  const dictionary = standalone(dict);
  const revision = numberAt(dict, 'R') ?? 0;
  for (const spelling of spellingsOf(password, revision)) {
    const fileKey =
      revision === 6
        ? await findRevision6Key(dict, bytesOf(spelling), pacer)
        : findFileKey(dictionary, fileId, spelling);
    if (fileKey) return { lock: { dictionary, fileId, fileKey }, spelling };
  }
  throw new PasswordError(password === '' ? 'needed' : 'wrong');
}

/** Decrypted strings are written in hexadecimal, where no byte needs an escape. */
function withClearStrings(object: PDFObject, decrypt: (bytes: Uint8Array) => Uint8Array): PDFObject {
  if (isText(object)) return PDFHexString.of(toHex(decrypt(object.asBytes())));
  if (object instanceof PDFArray) {
    object.asArray().forEach((item, index) => object.set(index, withClearStrings(item, decrypt)));
  } else if (object instanceof PDFDict) {
    for (const [name, value] of object.entries()) object.set(name, withClearStrings(value, decrypt));
  }
  return object;
}

function protectionFrom(
  { dictionary, fileId, fileKey }: Lock,
  method: Method,
  coversMetadata: boolean,
): Protection {
  const encrypting = (number: number, bytes: Uint8Array) =>
    aesEncryption(objectKey(method, fileKey, number), bytes);
  return {
    dictionary,
    id: `[<${toHex(fileId)}><${toHex(fileId)}>]`,
    encryptString: (number, bytes) => atOnce(encrypting(number, bytes)),
    encryptStream: (number, bytes, pacer) => paced(encrypting(number, bytes), pacer),
    coversMetadata,
  };
}

/** Decrypts the file's objects in place. Gives null for a file that opens without a password. */
export async function unlock(file: PdfFile, password: string, { pacer }: Work): Promise<Protection | null> {
  const { context } = file;
  const { Encrypt, ID } = context.trailerInfo;
  const dict = context.lookup(Encrypt, PDFDict);
  if (!hasName(dict, 'Filter', 'Standard'))
    throw new CannotOpenError('It is locked with a certificate or by a rights service.');
  const firstId = context.lookup(itemsAt(context.obj({ ID }), 'ID')[0]);
  const fileId = isText(firstId) ? firstId.asBytes() : new Uint8Array();
  const { lock, spelling } = await openLock(dict, fileId, password, pacer);

  const [forStreams, forStrings] = [methodOf(dict, 'StmF'), methodOf(dict, 'StrF')];
  const coversMetadata =
    (numberAt(dict, 'V') ?? 0) < 4 || dict.lookup(key('EncryptMetadata')) !== PDFBool.False;
  for (const entry of file.objects) {
    const [{ objectNumber, generationNumber }, object] = entry;
    if (object === dict) continue;
    const decrypting = (method: Method, bytes: Uint8Array) =>
      decryption(method, objectKey(method, lock.fileKey, objectNumber, generationNumber), bytes);
    const decryptString = (bytes: Uint8Array) => atOnce(decrypting(forStrings, bytes));
    if (object instanceof PDFRawStream) {
      withClearStrings(object.dict, decryptString);
      if (coversMetadata || !hasName(object.dict, 'Type', 'Metadata'))
        entry[1] = PDFRawStream.of(object.dict, await paced(decrypting(forStreams, object.contents), pacer));
    } else {
      entry[1] = withClearStrings(object, decryptString);
    }
    if (pacer.due) await pacer.breathe();
  }
  context.trailerInfo.Encrypt = undefined;

  if (spelling === '') return null;
  // Using the file's own lock again keeps both of its passwords and its permissions. RC4 is too weak to keep.
  return forStreams === forStrings && forStreams.startsWith('aes')
    ? protectionFrom(lock, forStreams, coversMetadata)
    : protectionFrom(newAes128Lock(spelling), 'aes-128', true);
}

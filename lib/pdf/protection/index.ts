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

import { CannotOpenError } from '@/lib/utils/errors';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { dictAt, hasName, isText, itemsAt, key, numberAt } from '../file/objects';
import type { PdfFile } from '../file/read-file';
import { bytesOf, textOf } from '../file/syntax';
import type { Protection } from '../file/write-file';
import { PasswordError } from '../password-error';
import { atOnce, decryption, encryption, objectKey, paced, type Method } from './ciphers';
import { findFileKey } from './fork';
import { findRevision6Key } from './revision-6';

interface Lock {
  fileId: Uint8Array;
  fileKey: Uint8Array;
  needsPassword: boolean;
}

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

async function openLock(dict: PDFDict, fileId: Uint8Array, password: string, pacer: Pacer): Promise<Lock> {
  const dictionary = standalone(dict);
  const revision = numberAt(dict, 'R') ?? 0;
  for (const spelling of spellingsOf(password, revision)) {
    const fileKey =
      revision === 6
        ? await findRevision6Key(dict, bytesOf(spelling), pacer)
        : findFileKey(dictionary, fileId, spelling);
    if (fileKey) return { fileId, fileKey, needsPassword: spelling !== '' };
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

/** With a 128-bit key, every cipher checks passwords alike, so AES can take a weaker one's place. */
function withAes(dict: PDFDict, coversMetadata: boolean): string {
  const kept = ['O', 'U', 'P'].map((name) => `/${name} ${dict.lookup(key(name))}`).join('');
  const filters = '/CF<</StdCF<</CFM/AESV2/AuthEvent/DocOpen/Length 16>>>>/StmF/StdCF/StrF/StdCF';
  return `<</Filter/Standard/V 4/R 4/Length 128${filters}/EncryptMetadata ${coversMetadata}${kept}>>`;
}

/** The file's own lock, which keeps both of its passwords and its owner's restrictions. */
function protectionFrom(dict: PDFDict, lock: Lock, coversMetadata: boolean): Protection {
  const { fileId, fileKey, needsPassword } = lock;
  const takesAes = fileKey.length === 16 && numberAt(dict, 'R') !== 2;
  function encrypterFor(use: 'StmF' | 'StrF') {
    const method = takesAes ? 'aes-128' : methodOf(dict, use);
    return (number: number, bytes: Uint8Array) =>
      encryption(method, objectKey(method, fileKey, number), bytes);
  }
  const [forStreams, forStrings] = [encrypterFor('StmF'), encrypterFor('StrF')];
  return {
    dictionary: takesAes ? withAes(dict, coversMetadata) : standalone(dict),
    id: `[<${toHex(fileId)}><${toHex(fileId)}>]`,
    encryptString: (number, bytes) => atOnce(forStrings(number, bytes)),
    encryptStream: (number, bytes, pacer) => paced(forStreams(number, bytes), pacer),
    coversMetadata,
    needsPassword,
  };
}

/** Decrypts the file's objects in place. */
export async function unlock(file: PdfFile, password: string, { pacer }: Work): Promise<Protection> {
  const { context } = file;
  const { Encrypt, ID } = context.trailerInfo;
  const dict = context.lookup(Encrypt, PDFDict);
  if (!hasName(dict, 'Filter', 'Standard'))
    throw new CannotOpenError('It is locked with a certificate or by a rights service.');
  const firstId = context.lookup(itemsAt(context.obj({ ID }), 'ID')[0]);
  const fileId = isText(firstId) ? firstId.asBytes() : new Uint8Array();
  const lock = await openLock(dict, fileId, password, pacer);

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
    if (pacer.due) await pacer.yieldIfDue();
  }
  context.trailerInfo.Encrypt = undefined;
  return protectionFrom(dict, lock, coversMetadata);
}

// The standard security handler: decrypts a file, and encrypts another with the same passwords.
import { toHex } from '@exodus/bytes/hex.js';
import { PDFArray, PDFDict, PDFHexString, PDFRawStream, type PDFContext, type PDFObject } from 'pdf-lib';

import { CannotOpenError, damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, hasName, isString, itemsAt, key, nameAt, numberAt } from '../file/objects';
import type { Decrypter } from '../file/pdf-file';
import { encryptedStream } from '../file/streams';
import { bytesOf } from '../file/syntax';
import type { Protection, Restriction } from '../file/write-file';
import { legacyPasswords, utf8Passwords } from '../password-encodings';
import { PasswordError } from '../password-error';
import { decryption, encryption, objectKey, runAtOnce, runInChunks, type Method } from './ciphers';
import { encryptsMetadata, findFileKey, revisionOf } from './file-key';

interface Authentication {
  fileId: Uint8Array;
  fileKey: Uint8Array;
  needsPassword: boolean;
}

const METHODS: Record<string, Method> = { V2: 'rc4', AESV2: 'aes-128', AESV3: 'aes-256' };
/** Any one of these bits of /P allows the action. */
const PERMISSION_BITS: [Restriction, number][] = [
  ['printing', 4],
  ['copying', 16],
  ['editing', 8],
  ['commenting', 32],
  ['filling in forms', 32 | 256],
];

function methodOf(dict: PDFDict, use: 'StmF' | 'StrF'): Method {
  if ((numberAt(dict, 'V') ?? 0) < 4) return 'rc4';
  return METHODS[nameAt(dictAt(dictAt(dict, 'CF'), nameAt(dict, use)), 'CFM')] ?? 'none';
}

function restrictionsOf(dict: PDFDict): Restriction[] {
  // Revision 2 knows only the first six bits.
  const allowed = (numberAt(dict, 'P') ?? -1) & (revisionOf(dict) === 2 ? 63 : -1);
  return PERMISSION_BITS.filter(([, bits]) => !(allowed & bits)).map(([action]) => action);
}

/** The syntax of a dictionary, with what it refers to written in place. */
function inlined(dict: PDFDict): string {
  const entries = dict.keys().map((name) => {
    const value = dict.lookup(name);
    return `${name} ${value instanceof PDFDict ? inlined(value) : (value ?? 'null')}`;
  });
  return `<<${entries.join('')}>>`;
}

async function authenticate(dict: PDFDict, fileId: Uint8Array, password: string, pacer: Pacer) {
  const encode = revisionOf(dict) < 5 ? legacyPasswords : utf8Passwords;
  for (const candidate of new Set(['', ...encode(password)])) {
    const fileKey = await findFileKey(dict, fileId, bytesOf(candidate), pacer);
    if (fileKey) return { fileId, fileKey, needsPassword: candidate !== '' };
  }
  throw new PasswordError(password === '' ? 'needed' : 'wrong');
}

/** Decrypted strings are written in hexadecimal, where no byte needs an escape. */
function decryptStrings(object: PDFObject, decrypt: (bytes: Uint8Array) => Uint8Array): PDFObject {
  if (isString(object)) return PDFHexString.of(toHex(decrypt(object.asBytes())));
  if (object instanceof PDFArray) {
    object.asArray().forEach((item, index) => object.set(index, decryptStrings(item, decrypt)));
  } else if (object instanceof PDFDict) {
    for (const [name, value] of object.entries()) object.set(name, decryptStrings(value, decrypt));
  }
  return object;
}

function decrypterFor(dict: PDFDict, fileKey: Uint8Array): Decrypter {
  const [forStreams, forStrings] = [methodOf(dict, 'StmF'), methodOf(dict, 'StrF')];
  const coversMetadata = encryptsMetadata(dict);
  return (object, { objectNumber, generationNumber }) => {
    const operation = (method: Method, bytes: Uint8Array) =>
      decryption(method, objectKey(method, fileKey, objectNumber, generationNumber), bytes);
    const decryptString = (bytes: Uint8Array) => runAtOnce(operation(forStrings, bytes));
    if (!(object instanceof PDFRawStream)) return decryptStrings(object, decryptString);

    decryptStrings(object.dict, decryptString);
    if (forStreams === 'none' || (!coversMetadata && hasName(object.dict, 'Type', 'Metadata'))) return object;
    const bytes = object.contents;
    return encryptedStream(object.dict, {
      bytes,
      decrypt: () => runAtOnce(operation(forStreams, bytes)),
      decryptInChunks: (pacer) => runInChunks(operation(forStreams, bytes), pacer),
    });
  };
}

/** With a 128-bit key, every cipher checks passwords alike, so AES can replace RC4. */
function withAes(dict: PDFDict): string {
  const kept = ['O', 'U', 'P'].map((name) => `/${name} ${dict.lookup(key(name))}`).join('');
  const filters = '/CF<</StdCF<</CFM/AESV2/AuthEvent/DocOpen/Length 16>>>>/StmF/StdCF/StrF/StdCF';
  return `<</Filter/Standard/V 4/R 4/Length 128${filters}/EncryptMetadata ${encryptsMetadata(dict)}${kept}>>`;
}

/** Uses the file's own key, which keeps both of its passwords and its owner's restrictions. */
function protectionFrom(dict: PDFDict, { fileId, fileKey, needsPassword }: Authentication): Protection {
  const takesAes = fileKey.length === 16 && revisionOf(dict) !== 2;
  function encrypterFor(use: 'StmF' | 'StrF') {
    const method = takesAes ? 'aes-128' : methodOf(dict, use);
    return (number: number, bytes: Uint8Array) =>
      encryption(method, objectKey(method, fileKey, number), bytes);
  }
  const [forStreams, forStrings] = [encrypterFor('StmF'), encrypterFor('StrF')];
  return {
    dictionary: takesAes ? withAes(dict) : inlined(dict),
    id: `[<${toHex(fileId)}><${toHex(fileId)}>]`,
    encryptString: (number, bytes) => runAtOnce(forStrings(number, bytes)),
    encryptStream: (number, bytes, pacer) => runInChunks(forStreams(number, bytes), pacer),
    coversMetadata: encryptsMetadata(dict),
    needsPassword,
    restrictions: restrictionsOf(dict),
  };
}

/** Throws PasswordError unless the file opens with `password`, or with none. */
export async function unlock(context: PDFContext, password: string, pacer: Pacer) {
  const { Encrypt, ID } = context.trailerInfo;
  const dict = context.lookup(Encrypt);
  if (!(dict instanceof PDFDict)) throw damagedFile('The encryption dictionary is missing');
  if (!hasName(dict, 'Filter', 'Standard'))
    throw new CannotOpenError('It is locked with a certificate or by a rights service.');
  const firstId = context.lookup(itemsAt(context.obj({ ID }), 'ID')[0]);
  const fileId = isString(firstId) ? firstId.asBytes() : new Uint8Array();
  const authentication = await authenticate(dict, fileId, password, pacer);
  context.trailerInfo.Encrypt = undefined;
  return {
    decrypt: decrypterFor(dict, authentication.fileKey),
    protection: protectionFrom(dict, authentication),
  };
}

// The only module that uses @cantoo/pdf-lib, and only for its ciphers. Its parser spoils decrypted strings
// and its writer leaves strings in the clear. The files are named by path because the package's one entry
// would bring a second whole PDF library into the app.
import { toHex } from '@exodus/bytes/hex.js';
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFRawStream,
  PDFRef,
  PDFString,
  type PDFObject,
} from 'pdf-lib';

import { CannotOpenError, rawMessage } from '@/lib/errors';
import type { Pacer, Work } from '@/lib/pacer';
import * as ciphers from '@/node_modules/@cantoo/pdf-lib/cjs/core/crypto';
import * as parser from '@/node_modules/@cantoo/pdf-lib/cjs/core/parser/PDFObjectParser';
import * as contexts from '@/node_modules/@cantoo/pdf-lib/cjs/core/PDFContext';
import * as security from '@/node_modules/@cantoo/pdf-lib/cjs/core/security/PDFSecurity';

import { dictAt, hasName, itemsAt, key, numberAt } from './file/objects';
import type { PdfFile } from './file/read-file';
import { bytesOf, textOf } from './file/syntax';
import { joined, type Protection } from './file/write-file';
import { PasswordError } from './password-error';

type Keys = ciphers.CipherTransformFactory;
type Text = PDFString | PDFHexString;

/** The ciphers are slow on a phone, so a stream goes through them in pieces. A multiple of the block. */
const PIECE_BYTES = 16 * 1024;
const BLOCK_BYTES = 16;
const ALL_PERMISSIONS = {
  printing: 'highResolution',
  modifying: true,
  copying: true,
  annotating: true,
  fillingForms: true,
  contentAccessibility: true,
  documentAssembly: true,
} as const;

const isText = (object: unknown): object is Text =>
  object instanceof PDFString || object instanceof PDFHexString;

/** The syntax of a dictionary that stands alone, with what it refers to written in place. */
function standalone(dict: PDFDict): string {
  const entries = dict.keys().map((name) => {
    const value = dict.lookup(name);
    return `${name} ${value instanceof PDFDict ? standalone(value) : (value ?? 'null')}`;
  });
  return `<<${entries.join('')}>>`;
}

function keysFor(dictionary: string, fileId: Uint8Array, password: string): Keys | null {
  const dict = parser.default.forBytes(bytesOf(dictionary), contexts.default.create()).parseObject();
  try {
    return new ciphers.CipherTransformFactory(dict as Keys['dict'], fileId, password);
  } catch (error) {
    if (/password/i.test(rawMessage(error))) return null;
    throw error;
  }
}

/** Before revision 6 a password is bytes, in Latin-1 or UTF-8 as the program that set it chose. */
function spellingsOf(password: string, revision: number | undefined): Set<string> {
  const forms = [password, password.normalize('NFKC')];
  if (revision === 6) return new Set(forms);
  const inUtf8 = forms.map((form) => textOf(new TextEncoder().encode(form)));
  return new Set([...forms.filter((form) => !/[^\0-\xff]/.test(form)), ...inUtf8]);
}

async function inPieces(
  bytes: Uint8Array,
  pacer: Pacer,
  convert: (piece: Uint8Array, isLast: boolean) => Uint8Array,
) {
  const pieces = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    pieces.push(convert(bytes.subarray(start, start + PIECE_BYTES), start + PIECE_BYTES >= bytes.length));
    if (pacer.due) await pacer.breathe();
  }
  return joined(pieces);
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

async function decryptStream(keys: Keys, ref: PDFRef, { dict, contents }: PDFRawStream, pacer: Pacer) {
  if (keys.algorithm >= 4 && !keys.encryptMetadata && hasName(dict, 'Type', 'Metadata')) return contents;
  const { objectNumber, generationNumber } = ref;
  const cipher = keys.createCipherTransform(objectNumber, generationNumber)['StreamCipherConstructor']();
  return inPieces(contents, pacer, (piece, isLast) => cipher.decryptBlock(piece, isLast));
}

function protectionFrom(dictionary: string, fileId: Uint8Array, keys: Keys): Protection {
  function start(objectNumber: number, bytes: Uint8Array) {
    const cipher =
      keys.algorithm === 5
        ? new ciphers.AES256Cipher(keys.encryptionKey)
        : new ciphers.AES128Cipher(keys.buildObjectKey(objectNumber, 0, keys.encryptionKey, true));
    const paddingBytes = BLOCK_BYTES - (bytes.length % BLOCK_BYTES);
    const padded = joined([bytes, new Uint8Array(paddingBytes).fill(paddingBytes)]);
    const vector = crypto.getRandomValues(new Uint8Array(BLOCK_BYTES));
    let previousBlock: Uint8Array = vector;
    const encrypt = (piece: Uint8Array) => {
      const encrypted = cipher.encrypt(piece, previousBlock);
      previousBlock = encrypted.subarray(-BLOCK_BYTES);
      return encrypted;
    };
    return { vector, padded, encrypt };
  }
  return {
    dictionary,
    id: `[<${toHex(fileId)}><${toHex(fileId)}>]`,
    encryptString(objectNumber, bytes) {
      const { vector, padded, encrypt } = start(objectNumber, bytes);
      return joined([vector, encrypt(padded)]);
    },
    async encryptStream(objectNumber, bytes, pacer) {
      const { vector, padded, encrypt } = start(objectNumber, bytes);
      return joined([vector, await inPieces(padded, pacer, encrypt)]);
    },
  };
}

/** Whether the file's own keys can serve again, which keeps both of its passwords and its permissions. */
function encryptsAllWithAes(dict: PDFDict): boolean {
  const filter = dictAt(dictAt(dict, 'CF'), 'StdCF');
  return (
    filter !== undefined &&
    (hasName(filter, 'CFM', 'AESV2') || hasName(filter, 'CFM', 'AESV3')) &&
    hasName(dict, 'StmF', 'StdCF') &&
    hasName(dict, 'StrF', 'StdCF') &&
    dict.lookup(key('EncryptMetadata')) !== PDFBool.False
  );
}

function newProtection(userPassword: string, algorithm: security.EncryptionAlgorithm): Protection {
  const context = contexts.default.create();
  const made = security.default.create(context, { userPassword, algorithm, permissions: ALL_PERMISSIONS });
  made.encrypt();
  const dictionary = String(context.lookup(context.trailerInfo.Encrypt));
  return protectionFrom(dictionary, made['id'], keysFor(dictionary, made['id'], userPassword) as Keys);
}

/** Decrypts the file's objects in place. Gives null for a file that opens without a password. */
export async function unlock(file: PdfFile, password: string, { pacer }: Work): Promise<Protection | null> {
  const { context } = file;
  const { Encrypt, ID } = context.trailerInfo;
  const dict = context.lookup(Encrypt, PDFDict);
  if (!hasName(dict, 'Filter', 'Standard'))
    throw new CannotOpenError('It is locked with a certificate or by a rights service.');
  const dictionary = standalone(dict);
  const firstId = context.lookup(itemsAt(context.obj({ ID }), 'ID')[0]);
  const fileId = isText(firstId) ? firstId.asBytes() : new Uint8Array();

  let keys: Keys | null = null;
  let spelling = '';
  for (spelling of new Set(['', ...spellingsOf(password, numberAt(dict, 'R'))])) {
    await pacer.breathe();
    if ((keys = keysFor(dictionary, fileId, spelling))) break;
  }
  if (!keys) throw new PasswordError(password === '' ? 'needed' : 'wrong');
  const found = keys;

  for (const entry of file.objects) {
    const [ref, object] = entry;
    if (object === dict) continue;
    const decrypt = (bytes: Uint8Array) =>
      found.createCipherTransform(ref.objectNumber, ref.generationNumber).decryptBytes(bytes);
    if (object instanceof PDFRawStream) {
      withClearStrings(object.dict, decrypt);
      entry[1] = PDFRawStream.of(object.dict, await decryptStream(found, ref, object, pacer));
    } else {
      entry[1] = withClearStrings(object, decrypt);
    }
    if (pacer.due) await pacer.breathe();
  }
  context.trailerInfo.Encrypt = undefined;

  if (spelling === '') return null;
  if (encryptsAllWithAes(dict)) return protectionFrom(dictionary, fileId, found);
  return newProtection(spelling, found.algorithm === 5 ? 'AES-256' : 'AES-128');
}

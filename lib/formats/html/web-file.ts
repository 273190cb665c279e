// A web page, or a web archive (MHTML), which holds a page and its pictures the way an e-mail holds attachments.
import { latin1toString } from '@exodus/bytes/single-byte.js';

import { nameOf } from '@/lib/files/paths';
import { type Picture, pictureFrom } from '@/lib/formats/pictures/picture';
import { concatBytes } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';

import { decodeBase64, decodeQuotedPrintable } from './transfer-encodings';

const CHUNK_BYTES = 8192;
const LONGEST_HEADERS = 16_384;
const DEEPEST_MULTIPART = 4;
const LINE_FEED = 0x0a;
const DASH = 0x2d;
const BEFORE_HEADERS = /^(\xef\xbb\xbf)?\s*/;

export interface WebPart {
  mimeType: string;
  charset: string | undefined;
  /** Its address and its `cid:` name, as `addressKey` gives them. */
  addresses: string[];
  /** As stored, before its transfer encoding is undone. */
  body: Uint8Array;
  transferEncoding: string;
}

export interface WebFile {
  main: WebPart;
  /** The part of this file that an address names. Nothing outside the file is ever read. */
  find(address: string, from?: WebPart): WebPart | undefined;
}

const addressKey = (address: string) =>
  address
    .trim()
    .replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\\/g, '/')
    .toLowerCase();

function parameter(header: string, name: string): string | undefined {
  const found = new RegExp(`;\\s*${name}\\s*=\\s*(?:"([^"]*)"|([^\\s;]+))`, 'i').exec(header);
  return found?.[1] ?? found?.[2];
}

function splitHeaders(bytes: Uint8Array) {
  const start = latin1toString(bytes.subarray(0, LONGEST_HEADERS));
  const from = BEFORE_HEADERS.exec(start)![0].length;
  const gap = /\n[ \t\r]*\n|$/.exec(start.slice(from))!;
  const lines = start.slice(from, from + gap.index).replace(/\r?\n[ \t]+/g, ' ');
  return {
    header: (name: string) => new RegExp(`^[ \\t]*${name}:(.*)`, 'im').exec(lines)?.[1]!.trim() ?? '',
    body: bytes.subarray(from + gap.index + gap[0].length),
  };
}

function splitAtBoundary(body: Uint8Array, boundary: string): Uint8Array[] {
  const delimiter = `--${boundary}`;
  const pieces: Uint8Array[] = [];
  let start = -1;
  for (let at = 0, end = 0; at < body.length; at = end) {
    end = body.indexOf(LINE_FEED, at) + 1 || body.length;
    if (body[at] !== DASH || body[at + 1] !== DASH) continue;
    const line = latin1toString(body.subarray(at, end)).trimEnd();
    if (line !== delimiter && line !== `${delimiter}--`) continue;
    if (start >= 0) pieces.push(body.subarray(start, at));
    start = line === delimiter ? end : -1;
  }
  if (start >= 0) pieces.push(body.subarray(start));
  return pieces;
}

function partsOf(bytes: Uint8Array, depth: number): WebPart[] {
  const { header, body } = splitHeaders(bytes);
  const type = header('content-type');
  const boundary = parameter(type, 'boundary');
  if (boundary && depth < DEEPEST_MULTIPART)
    return splitAtBoundary(body, boundary).flatMap((piece) => partsOf(piece, depth + 1));
  const id = header('content-id').replace(/^<|>$/g, '');
  return [
    {
      mimeType: type.split(';')[0]!.trim().toLowerCase(),
      charset: parameter(type, 'charset'),
      addresses: [header('content-location'), id && `cid:${id}`].filter(Boolean).map(addressKey),
      body,
      transferEncoding: header('content-transfer-encoding').toLowerCase(),
    },
  ];
}

function isWebArchive(bytes: Uint8Array): boolean {
  const start = latin1toString(bytes.subarray(0, 4096)).replace(BEFORE_HEADERS, '');
  return /^[\w-]+:/.test(start) && /^[ \t]*content-type:\s*(multipart\/|text\/html)/im.test(start);
}

export function openWebFile(bytes: Uint8Array): WebFile {
  const parts: WebPart[] = isWebArchive(bytes)
    ? partsOf(bytes, 0)
    : [{ mimeType: 'text/html', charset: undefined, addresses: [], body: bytes, transferEncoding: '' }];
  const main = parts.find(({ mimeType }) => mimeType.includes('html'));
  if (!main) throw damagedFile();

  const byAddress = new Map<string, WebPart>();
  const byName = new Map<string, WebPart>();
  for (const part of parts) {
    for (const address of part.addresses) {
      byAddress.set(address, part);
      if (!byName.has(nameOf(address))) byName.set(nameOf(address), part);
    }
  }
  return {
    main,
    find(address, from = main) {
      const key = addressKey(address);
      const folder = from.addresses[0]?.replace(/[^/]*$/, '') ?? '';
      const isAbsolute = /^https?:/.test(key);
      return (
        byAddress.get(folder + key) ??
        byAddress.get(key) ??
        (isAbsolute ? undefined : byName.get(nameOf(key)))
      );
    },
  };
}

/** A part's content, a few kilobytes at a time. */
export function* chunksOf({ body, transferEncoding }: WebPart): Generator<Uint8Array, void> {
  const isQuoted = transferEncoding === 'quoted-printable';
  const bytes = transferEncoding === 'base64' ? decodeBase64(latin1toString(body)) : body;
  for (let at = 0, end = 0; at < bytes.length; at = end) {
    end = isQuoted ? bytes.indexOf(LINE_FEED, at + CHUNK_BYTES) + 1 || bytes.length : at + CHUNK_BYTES;
    yield isQuoted ? decodeQuotedPrintable(bytes.subarray(at, end)) : bytes.subarray(at, end);
  }
}

/** The picture that an address holds or names within the file. */
export function embeddedPicture(file: WebFile, from: WebPart, address: string): Picture | null {
  const prefix = /^\s*data:[^,]*;base64,/i.exec(address)?.[0];
  if (prefix) return pictureFrom(decodeBase64(address.slice(prefix.length)));
  const part = file.find(address, from);
  return part ? pictureFrom(concatBytes([...chunksOf(part)])) : null;
}

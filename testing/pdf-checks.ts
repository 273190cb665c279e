// What poppler and qpdf, which share no code with the app, find in a PDF.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

type Pdf = string | Uint8Array;

/** Runs `check` on a path, putting bytes in a file for that long. */
function withFile<T>(pdf: Pdf, check: (file: string) => T): T {
  if (typeof pdf === 'string') return check(pdf);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'viewer-pdf-'));
  try {
    fs.writeFileSync(`${folder}/checked.pdf`, pdf);
    return check(`${folder}/checked.pdf`);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

const OPTIONS = { maxBuffer: 2 ** 28, stdio: 'pipe' } as const;

/** Takes a path or bytes, as do the others. */
export const qpdf = (pdf: Pdf, ...options: string[]) =>
  withFile(pdf, (file) => execFileSync('qpdf', ['--warning-exit-0', file, ...options], OPTIONS));

/** The text of each page, without white space. */
export const pageTexts = (pdf: Pdf, password = '') =>
  withFile(pdf, (file) => execFileSync('pdftotext', ['-upw', password, file, '-'], OPTIONS))
    .toString()
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s/g, ''));

/** The kinds of complaint from `qpdf --check`, without file names and numbers. */
export const complaints = (pdf: Pdf, password = '') =>
  withFile(pdf, (file) => {
    const { stderr } = spawnSync('qpdf', [`--password=${password}`, '--check', file], OPTIONS);
    const lines = stderr.toString().replaceAll(file, '').replace(/\d+/g, '').split('\n');
    return [...new Set(lines.filter(Boolean))];
  });

/** The whole file as text, with every stream decrypted and inflated. */
export const expanded = (pdf: Pdf, password = '') =>
  qpdf(pdf, `--password=${password}`, '--decrypt', '--qdf', '--preserve-unreferenced', '-').toString(
    'latin1',
  );

export const encrypted = (pdf: Pdf, password: string, ...cipher: string[]) =>
  qpdf(pdf, '--allow-weak-crypto', '--encrypt', password, 'the owner', ...cipher, '--', '-');

/** What the file's owner allows, as in `{ extract: false, ... }`. */
export const permissionsOf = (pdf: Pdf, password = '') =>
  JSON.parse(qpdf(pdf, `--password=${password}`, '--json', '--json-key=encrypt').toString()).encrypt
    .capabilities;

/** Each picture as "width x height encoding". */
export const picturesIn = (pdf: Pdf) =>
  withFile(pdf, (file) => execFileSync('pdfimages', ['-list', file], OPTIONS))
    .toString()
    .split('\n')
    .map((line) => line.trim().split(/ +/))
    .filter((columns) => columns[2] === 'image')
    .map((columns) => `${columns[3]}x${columns[4]} ${columns[8]}`);

/** Each page as "width x height", in whole points. */
export const pageSizes = (pdf: Pdf) =>
  [
    ...withFile(pdf, (file) => execFileSync('pdfinfo', ['-l', '9999', file], OPTIONS))
      .toString()
      .matchAll(/size: +([\d.]+) x ([\d.]+)/g),
  ].map(([, width, height]) => `${Math.round(Number(width))}x${Math.round(Number(height))}`);

/** Each form field's value by its full name, as in `{ Name: 'Ann', Agree: '/Yes' }`. */
export const fieldValues = (pdf: Pdf) =>
  Object.fromEntries(
    JSON.parse(qpdf(pdf, '--json', '--json-key=acroform').toString()).acroform.fields.map(
      ({ fullname, value }: { fullname: string; value: string | null }) => [
        fullname,
        value?.replace(/^u:/, ''),
      ],
    ),
  );

// A link that lies over an address leads to that address. When the address is edited, the link follows.
import { PDFDict, PDFRef, PDFString, type PDFObject } from 'pdf-lib';

import { dictAt, hasName, key, textAt } from '../../file/objects';
import type { Draft } from '../draft';
import type { Box } from '../edit-op';
import { boxAround, cornersOf, meets, pointsOf, transformBox } from '../geometry';
import { boxAt } from '../page-boxes';
import type { Run } from './run';

const WORD = /[^\s<>()[\]"“”,;]*[^\s<>()[\]"“”,;.:!?]/g;
const PHONE_NUMBER = /\+?\(?\d[\d ().\/-]{3,}\d/g;
const EMAIL_ADDRESS = /^[^@/:]+@[^@/]+\.[^@/]+$/;
const WEB_ADDRESS = /^(https?:\/\/\S+|([\p{L}\d-]+\.)+\p{L}{2,}([/?#:].*)?)$/iu;

interface Link {
  item: PDFObject;
  dict: PDFDict;
  box: Box;
  uri: string;
}

function linksIn({ context }: Draft, annotations: readonly PDFObject[]): Link[] {
  return annotations.flatMap((item) => {
    const dict = context.lookup(item);
    if (!(dict instanceof PDFDict && hasName(dict, 'Subtype', 'Link'))) return [];
    const [box, uri] = [boxAt(dict, 'Rect'), textAt(dictAt(dict, 'A'), 'URI')];
    return box && uri ? [{ item, dict, box, uri }] : [];
  });
}

/** The matches in the run's text of which `box` covers the middle of some letter. */
function matchesUnder(run: Run, box: Box, pattern: RegExp): string[] {
  const isCovered = run.cells.flatMap(({ text, start, advance }) => {
    const middle = { x: start + advance / 2, y: run.shown.size / 3, w: 0.01, h: 0.01 };
    return Array<boolean>(text.length).fill(meets(box, transformBox(middle, run.frame)));
  });
  return [...run.shown.text.matchAll(pattern)]
    .filter(({ 0: text, index }) => isCovered.slice(index, index + text.length).includes(true))
    .map(([text]) => text);
}

/** Without what a printed address often leaves out. */
const bare = (address: string) => address.toLowerCase().replace(/^(mailto:|https?:\/\/)?(www\.)?|\/$/g, '');

/** Undefined for a word that is no address. */
function uriOf(word: string, oldUri: string): string | undefined {
  const address = word.replace(/^mailto:/i, '');
  // The subject and the body stay.
  const query = /^mailto:[^?]*(\?.*)/i.exec(oldUri)?.[1] ?? '';
  const encoded = address.replace(/[^!-~]+|\\/g, encodeURIComponent);
  if (EMAIL_ADDRESS.test(address)) return `mailto:${encoded}${query}`;
  if (!WEB_ADDRESS.test(address)) return undefined;
  return /^https?:/i.test(address) ? encoded : `${/^http:/i.test(oldUri) ? 'http' : 'https'}://${encoded}`;
}

/** The link's address after the edit, or null if the link has to go. */
function uriAfter({ box, uri }: Link, run: Run, newText: string, isWrapped: boolean): string | null {
  const isPhone = /^(tel|sms):/i.test(uri);
  const pattern = isPhone ? PHONE_NUMBER : WORD;
  const [before, after]: string[][] = [run.shown.text.match(pattern) ?? [], newText.match(pattern) ?? []];
  const isPart = (word: string) => bare(uri).includes(bare(word));
  const old = matchesUnder(run, box, pattern).find(
    (word) =>
      !after!.includes(word) &&
      (isPhone || uriOf(word, uri) || (isPart(word) && (isWrapped || /[@/]/.test(word)))),
  );
  // An edit that removes a link's label removes the link.
  if (old === undefined) return newText.trim() === '' && matchesUnder(run, box, WORD).length > 0 ? null : uri;
  // One line of a wrapped address does not tell the whole new one.
  if (isWrapped) return null;
  const targets = after!
    .filter((word) => !before!.includes(word))
    .flatMap((word) => (isPhone ? uri.slice(0, 4) + word.replace(/[^+\d]/g, '') : (uriOf(word, uri) ?? [])));
  return targets.length === 1 ? targets[0]! : null;
}

/** The page's annotations once `run` reads `newText`. */
export function withLinksUpdated(
  draft: Draft,
  annotations: readonly PDFObject[],
  run: Run,
  newText: string,
): PDFObject[] {
  const links = linksIn(draft, annotations);
  const replacements = new Map<PDFObject, PDFObject[]>();
  for (const link of links.filter(({ box }) => meets(box, run.shown))) {
    const surroundings = boxAround(pointsOf(cornersOf(link.box)), run.shown.size);
    const isShownWhole = run.shown.text.match(WORD)?.some((word) => bare(word) === bare(link.uri));
    // The other lines of a wrapped address can start anywhere across the page.
    const pieces = links.filter(
      (other) =>
        other === link ||
        (!isShownWhole && other.uri === link.uri && meets(surroundings, { ...other.box, x: link.box.x })),
    );
    const uri = uriAfter(link, run, newText, pieces.length > 1);
    if (uri === link.uri) continue;
    if (uri === null) for (const { item } of pieces) replacements.set(item, []);
    else replacements.set(link.item, [retargeted(draft, link, uri)]);
  }
  // The structure tree would keep a removed link in the file.
  for (const [item, kept] of replacements)
    if (item instanceof PDFRef && kept.length === 0) draft.context.delete(item);
  return annotations.flatMap((item) => replacements.get(item) ?? item);
}

function retargeted(draft: Draft, { item, dict }: Link, uri: string): PDFObject {
  const revised = item instanceof PDFRef ? draft.revise(item) : dict.clone(draft.context);
  revised.set(key('A'), draft.context.obj({ S: 'URI', URI: PDFString.of(uri.replace(/[()\\]/g, '\\$&')) }));
  // The description and the earlier action repeat the old address.
  for (const name of ['Contents', 'PA']) revised.delete(key(name));
  return item instanceof PDFRef ? item : revised;
}

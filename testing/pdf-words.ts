// Judges a text edit by what poppler, which shares no code with the app, reads and draws.
import { execFileSync } from 'node:child_process';

import { replacementOf } from '@/lib/pdf/edit/replace-text';
import { UserError } from '@/lib/utils/errors';

const poppler = (tool, options, pdf, { page = 1, password = '' }, output = []) =>
  execFileSync(tool, [...options, '-upw', password, '-f', `${page}`, '-l', `${page}`, '-', ...output], {
    input: pdf,
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Each word of a page, with its box in points from the shown top left. */
export function wordsOf(pdf, options = {}) {
  const page = poppler('pdftotext', ['-bbox'], pdf, options, ['-']).toString();
  const words = page.matchAll(/<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g);
  return [...words].map(([, left, top, right, bottom, text]) => ({
    text: text.replace(/&(\w+);/g, (_, name) => ENTITIES[name]).normalize('NFKC'),
    left: Number(left),
    top: Number(top),
    right: Number(right),
    bottom: Number(bottom),
  }));
}

/** A page as poppler draws it, one pixel for each point. */
export function pictureOf(pdf, options = {}) {
  const file = poppler('pdftoppm', ['-cropbox', '-r', '72'], pdf, options);
  const [width, height] = file.toString('latin1', 0, 32).split(/\s/).slice(1, 3).map(Number);
  const pixels = file.subarray(-3 * width * height);
  const colorAt = (x, y) => `#${pixels.toString('hex', 3 * (y * width + x), 3 * (y * width + x + 1))}`;
  return { width, height, pixels, colorAt };
}

function boxOfPixels({ width, pixels }, isWanted) {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let at = 0; at < pixels.length; at += 3) {
    if (!isWanted(at)) continue;
    const [x, y] = [(at / 3) % width, Math.floor(at / 3 / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, y + 1);
  }
  return box.right === 0 ? null : box;
}

const differs = (one, at, other, otherAt) => {
  for (let part = 0; part < 3; part += 1) {
    const difference = one[at + part] - other[otherAt + part];
    if (difference > 48 || difference < -48) return true;
  }
  return false;
};

/** The box around the pixels that clearly differ, or null. */
export const changedBox = (before, after) =>
  boxOfPixels(before, (at) => differs(before.pixels, at, after.pixels, at));

/** The box around the pixels that are near "#rrggbb". Throws if there are none. */
export function boxOfColor(picture, color) {
  const wanted = Buffer.from(color.slice(1), 'hex');
  const box = boxOfPixels(picture, (at) => !differs(picture.pixels, at, wanted, 0));
  if (!box) throw new Error(`Nothing is ${color}`);
  return box;
}

/** Up to `count` words that occur once on the page, spread over it. */
export function wordsToReplace(words, count) {
  const text = words.map((word) => word.text).join(' ');
  const single = [...new Set(text.match(/\p{L}{3,}/gu))].filter((word) => text.split(word).length === 2);
  const step = Math.max(1, single.length / count);
  return Array.from(
    { length: Math.min(count, single.length) },
    (_, index) => single[Math.floor(index * step)],
  );
}

const isOnLineOf = (word, other) =>
  (word.top < other.bottom && word.bottom > other.top) ||
  (other.bottom - other.top > other.right - other.left && word.left < other.right && word.right > other.left);

/** Gives "done", "refused: ..." or "wrong: ...". `before` is the page's words. */
export async function tryReplacing(pdf, before, old, replacement, options = {}) {
  let saved;
  try {
    saved = await pdf.save([await replacementOf(pdf, options.page ?? 1, old, replacement)]);
  } catch (error) {
    if (error instanceof UserError) return `refused: ${error.message}`;
    throw error;
  }
  const after = wordsOf(saved, options);
  // A shorter word parts from punctuation in another style, which stays where it was.
  const tokensOf = (texts) => texts.join(' ').match(/[\p{L}\p{N}]+|\S/gu) ?? [];
  const expected = tokensOf(before.map(({ text }) => text.replace(old, replacement)));
  const surplus = tokensOf(after.map(({ text }) => text));
  const missing = expected.filter(
    (text) => !surplus.includes(text) || !surplus.splice(surplus.indexOf(text), 1),
  );
  if (missing.length + surplus.length > 0) return `wrong: lacks [${missing}] and has [${surplus}]`;

  const edited = before.find(({ text }) => text.includes(old));
  const stays = (word) =>
    after.some(
      ({ text, left, top }) => text === word.text && Math.hypot(left - word.left, top - word.top) < 0.05,
    );
  const moved = before.filter((word) => !isOnLineOf(word, edited) && !stays(word));
  return moved.length > 0 ? `wrong: moved [${moved.map(({ text }) => text)}]` : 'done';
}

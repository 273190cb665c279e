import fs from 'node:fs';

import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { deckText } from '@/testing/deck-text';
import { buildPptx, pptxParts, talkSlides } from '@/testing/fixtures/decks';
import { compoundFile } from '@/testing/fixtures/office-binary';
import { buildPpt, diagramSlide, lectureSlides, pptStreams } from '@/testing/fixtures/old-decks';
import { runOnHermes, testOnHermes } from '@/testing/hermes';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { slideText } from './plain-text';
import { readSlides } from './read-slides';

const TALK = pptxParts(talkSlides(3));
const LECTURE = pptStreams([...lectureSlides(2), diagramSlide()], { footer: 'Spring term' });

const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 0xff, 0x7f, 1, ...Buffer.from('<>"/-9e '))), {
  minLength: 1,
  maxLength: 6,
});

function damaged(bytes, changes) {
  const copy = Uint8Array.from(bytes);
  for (const [at, byte] of changes) copy[at % copy.length] = byte;
  return copy;
}

/** Android's views throw on a size that is not a number. */
function refuseNonNumbers(key, value) {
  if ((typeof value === 'number' && !Number.isFinite(value)) || (key === 'data' && /[NI]/.test(value))) {
    throw new Error(`${key} is ${value}`);
  }
  return value;
}

async function opensOrRefuses(bytes, format) {
  try {
    const deck = await readSlides(bytes, format);
    for (let index = 0; index < deck.slideCount; index++)
      JSON.stringify(await deck.slide(index), refuseNonNumbers);
  } catch (error) {
    if (error.kind !== 'cannot-open') throw error;
  }
}

describe.each([
  ['pptx', TALK, zipSync],
  ['ppt', LECTURE, compoundFile],
])('a damaged %s opens or is refused', (format, parts, bundle) => {
  const whole = bundle(parts);
  const options = { seed: 4, numRuns: 150 };

  test('with bytes changed', () =>
    fc.assert(
      fc.asyncProperty(edits, (changes) => opensOrRefuses(damaged(whole, changes), format)),
      options,
    ));

  test('cut short', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(whole.length), (length) => opensOrRefuses(whole.subarray(0, length), format)),
      options,
    ));

  test('with bytes changed inside a part', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(parts)), edits, (name, changes) =>
        opensOrRefuses(bundle({ ...parts, [name]: damaged(parts[name], changes) }), format),
      ),
      options,
    ));
});

testOnHermes('both readers give the same text on Hermes', async () => {
  const files = [
    { bytes: buildPptx(talkSlides(3)), format: 'pptx' },
    { bytes: buildPpt([...lectureSlides(2), diagramSlide()]), format: 'ppt' },
    ...publicDocuments('ppt', 'pptx')
      .filter(({ opens }) => opens)
      .map(({ path, ext }) => ({ bytes: fs.readFileSync(path), format: ext })),
  ];
  const expected = await Promise.all(
    files.map(async ({ bytes, format }) => deckText(await readSlides(bytes, format))),
  );
  expect(expected[0]).toContain('• Point 1 of the talk');
  expect(
    await runOnHermes(require.resolve('@/bench/suites/slides.hermes.ts'), { files }, 'deckTexts'),
  ).toEqual(expected);
});

describeWithPublicDocuments('public presentations', () => {
  test.each(publicDocuments('ppt', 'pptx').filter(({ opens }) => opens))(
    '$file shows each phrase on its slide',
    async ({ path, ext, slides, phrases, phraseSlides }) => {
      const deck = await readSlides(new Uint8Array(fs.readFileSync(path)), ext);
      const squeezed = (text) => text.replace(/\s/g, '');
      expect(deck.slideCount).toBe(slides);
      for (const [nth, phrase] of phrases.entries()) {
        expect(squeezed(slideText(await deck.slide(phraseSlides[nth] - 1)))).toContain(squeezed(phrase));
      }
    },
  );
});

import fs from 'node:fs';

import { machineFonts } from '@/scripts/machine-fonts';

import { openFaces } from './fontkit';
import { ShapingFont } from './shaping-font';

const LETTERS = [...'ءآأؤإئابةتثجحخدذرزسشصضطظعغـفقكلمنهوىيپچژکگیہے'];
const MARKS = [...'\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652\u0670'];

test.each(['NotoNaskhArabic-Regular.ttf', 'NotoSansArabic-Regular.ttf'])(
  'Arabic words that are prepared together are shaped as they are alone, in %s',
  (name) => {
    let seed = 1;
    const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
    const letter = () => LETTERS[below(LETTERS.length)] + (below(5) ? '' : MARKS[below(MARKS.length)]);
    const words = [
      'الله',
      'لا',
      ...Array.from({ length: 300 }, () => Array.from({ length: 1 + below(6) }, letter).join('')),
    ];
    const open = () =>
      new ShapingFont(openFaces(new Uint8Array(fs.readFileSync(machineFonts().get(name))))[0]);
    const shapesIn = (font) =>
      words.map((word) => font.shape(word, true).map(({ text, width, glyphs }) => ({ text, width, glyphs })));

    const prepared = open();
    prepared.prepareArabic(words);
    const layout = jest.spyOn(prepared.file, 'layout');
    expect(shapesIn(prepared)).toEqual(shapesIn(open()));
    expect(layout.mock.calls.length).toBeLessThanOrEqual(1);
  },
);

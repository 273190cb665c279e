import { execFileSync } from 'node:child_process';

import { edited, formOf, opened, pagePdf, runTexts, subsetPdf } from '@/testing/fixtures/edited-pdfs';
import { HELVETICA, pdfOfObjects, showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { inkBox } from '@/testing/ink';
import { complaints, expanded, pageTexts, qpdf } from '@/testing/pdf-checks';
import { changedBox, pictureOf, wordsOf } from '@/testing/pdf-words';

import { textEditOf } from './edit-op';

const textOf = (pdf) =>
  wordsOf(pdf)
    .map(({ text }) => text)
    .join(' ');
const fontsOf = (pdf) =>
  execFileSync('pdffonts', ['-'], { input: pdf })
    .toString()
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => line.split(' ')[0].replace(/^\w+\+/, ''));
const holds = (pdf, word) =>
  [word, Buffer.from(word).toString('hex')].some((form) => expanded(pdf).toLowerCase().includes(form));

describe('finding runs', () => {
  test.each([
    ['kerning and bare gaps', 'BT /F 12 Tf 20 50 Td [(W) 80 (ave) -300 (f) 20 (orm)] TJ ET', ['Wave form']],
    ['a block for each piece', `${showing('Hel')} BT /F 12 Tf 38 50 Td (lo) Tj ET`, ['Hello']],
    ['columns', 'BT /F 12 Tf 20 50 Td [(Name) -4000 (Price)] TJ ET', ['Name', 'Price']],
    ['close table cells', `${showing('a b')} BT /F 12 Tf 43 50 Td (c) Tj ET`, ['a b', 'c']],
    [
      'two styles',
      'BT /F 12 Tf 20 50 Td (one ) Tj 1 0 0 rg (two ) Tj /T 12 Tf (three) Tj ET',
      ['one', 'two', 'three'],
    ],
    ['spaced letters', 'BT /F 12 Tf 4 Tc 20 50 Td (WIDE) Tj ET', ['WIDE']],
    ['a clipped letter', `${showing('sa')} q 0 45 99 20 re W n BT /F 12 Tf 32.7 50 Td (y) Tj ET Q`, ['say']],
    ['an accent drawn apart', 'BT /F 12 Tf 20 50 Td [(caf) -110 (\\302) 445 (e)] TJ ET', ['café']],
    ['escapes and hexadecimal', 'BT/F 12 Tf 20 50 Td[(a\\(b\\)\\\n\\103(d))<4 55>]TJ ET', ['a(b)C(d)EP']],
    [
      'an inline image',
      `BI /W 2 /H 2 /BPC 8 /CS /G ID (\xff(\xfe\nEI % (note\n${showing('after')}`,
      ['after'],
    ],
    ['text off the page', 'BT /F 12 Tf 20 500 Td (away) Tj ET', []],
  ])('%s', async (_, content, texts) => {
    expect(await runTexts(pagePdf(content))).toEqual(texts);
  });

  test('a run tells its box and style as shown', async () => {
    const pdf = await opened(pagePdf('2 0 0 2 0 0 cm 0 1 1 0 k BT /F 1 Tf 9 0 2 9 10 40 Tm (Hello) Tj ET'));
    const [run] = (await pdf.readPage(1)).runs;
    expect(run).toMatchObject({
      x: 20,
      size: 18,
      bold: false,
      italic: true,
      color: '#ff0000',
      problem: null,
    });
    expect(run.w).toBeCloseTo(41, 1);
  });
});

describe('changing text', () => {
  const SPACED = 'BT /F 12 Tf 0.5 Tc 2 Tw 90 Tz 16 TL 20 150 Td (first) Tj';
  test.each([
    ['one TJ', 'BT /F 12 Tf 20 50 Td [(first) -2000 (sec) 30 (ret) -4000 (last)] TJ ET'],
    [
      'text that follows on',
      'BT /F 12 Tf 20 50 Td (first   ) Tj 0 0 1 rg (secret) Tj 0 g (        last) Tj ET',
    ],
    ["the operator '", `${SPACED} (secret) ' (last) ' ET`],
    ['the operator "', `${SPACED} 3 1 (secret) " (last) ' ET`],
    ['several streams', [`${SPACED} T* (secret)`, 'Tj T*', '(last) Tj ET']],
    ['turned text', 'BT /F 12 Tf 0 1 -1 0 99 20 Tm [(first) -2000 (secret) -4000 (last)] TJ ET'],
    [
      'a flipped page',
      '1 0 0 -1 0 200 cm BT /F -12 Tf -1 0 0 1 20 50 Tm [(first) -2000 (secret) -4000 (last)] TJ ET',
    ],
  ])('in %s, the old text goes and its neighbours stay as they were', async (_, content) => {
    const before = pagePdf(content);
    const changes = { text: 'Łucky', size: 14, bold: true, italic: true, color: '#cc0000' };
    const { saved, box, run } = await edited(before, 'secret', changes);
    const others = (pdf) => wordsOf(pdf).filter(({ text }) => /first|last/.test(text));
    expect(others(saved)).toEqual(others(before));
    expect(holds(saved, 'sec')).toBe(false);
    expect(pageTexts(saved)[0]).toContain('Łucky');
    expect((await (await opened(saved)).readPage(1)).runs).toContainEqual(expect.objectContaining(changes));

    const changed = changedBox(pictureOf(before), pictureOf(saved));
    expect(changed.left).toBeGreaterThanOrEqual(Math.min(box.x, run.x) - 1);
    expect(changed.right).toBeLessThanOrEqual(Math.max(box.x + box.w, run.x + run.w) + 3);
    expect(200 - changed.bottom).toBeGreaterThanOrEqual(box.y - 1);
    expect(200 - changed.top).toBeLessThanOrEqual(Math.max(box.y + box.h, run.y + run.h) + 3);
    expect(complaints(saved)).toEqual([]);
  });

  test('the words before a change keep their places, and those after it close up', async () => {
    const before = pagePdf('BT /F 12 Tf 3 Tw 20 50 Td [(W) 80 (e pay forty euros)] TJ ET');
    const [old, now] = [
      wordsOf(before),
      wordsOf((await edited(before, 'pay', { text: 'We pay ten euros' })).saved),
    ];
    expect(now.slice(0, 2)).toEqual(old.slice(0, 2));
    expect(now[3].left - now[2].right).toBeCloseTo(old[3].left - old[2].right, 2);
  });

  test('empty text removes the run, and the last edit of a run counts', async () => {
    const pdf = await opened(pagePdf(showing('secret')));
    const [run] = (await pdf.readPage(1)).runs;
    const saved = await pdf.save([textEditOf(1, run, { text: 'other' }), textEditOf(1, run, { text: '' })]);
    expect(inkBox(saved)).toBeNull();
    expect(textOf(await pdf.save([]))).toBe('secret');
  });

  test('longer text is narrowed to end before its neighbour, or refused', async () => {
    const before = pagePdf('BT /F 12 Tf 20 50 Td [(Total) -1500 (42)] TJ ET');
    const [word, neighbour] = wordsOf((await edited(before, 'Total', { text: 'Remainder' })).saved);
    expect([word.text, neighbour.text]).toEqual(['Remainder', '42']);
    expect(word.right).toBeLessThan(neighbour.left - 3);
    await expect(edited(before, 'Total', { text: 'Total before all taxes' })).rejects.toThrow("doesn't fit");
  });

  test('in a line that runs off the page, a longer word pushes nothing out of sight', async () => {
    const line = `a ${'word '.repeat(8)}last, and much more that the page has no room for`;
    const before = pagePdf(showing(line));
    const { saved } = await edited(before, line, { text: line.replace('a', 'another') });
    expect(textOf(before)).not.toContain('room');
    expect(textOf(saved)).toContain(textOf(before).replace('a', 'another'));
  });

  test("text that its cell or the page's edge would cut off is refused", async () => {
    const before = pagePdf(`18 45 40 16 re W n ${showing('Total')}`);
    await expect(edited(before, 'Total', { text: 'Total before all taxes' })).rejects.toThrow("doesn't fit");
    await expect(edited(before, 'Total', { text: 'T', size: 30 })).rejects.toThrow("doesn't fit");
    await expect(edited(pagePdf(showing('a')), 'a', { text: 'wide '.repeat(30) })).rejects.toThrow(
      "doesn't fit",
    );
  });
});

describe('fonts', () => {
  test('an embedded font is kept when it has the glyphs, with or without a space', async () => {
    const { saved, keepsFont } = await edited(await subsetPdf(['regular', 'listen']), 'listen', {
      text: 'silent list',
    });
    expect([keepsFont, textOf(saved), fontsOf(saved)]).toEqual([true, 'silent list', ['Arimo-Regular']]);
  });

  test('a missing glyph brings a substitute for its whole word only', async () => {
    const { saved, keepsFont } = await edited(pagePdf(showing('to Lodz now', 'T')), 'Lodz', {
      text: 'to Lodź now',
    });
    expect(keepsFont).toBe(false);
    expect(await runTexts(saved)).toEqual(['to', 'Lodź', 'now']);
    expect(
      (await edited(await subsetPdf(['regular', 'listen']), 'listen', { text: 'listed' })).keepsFont,
    ).toBe(false);
  });

  test('a substitute has the shape of the original', async () => {
    const { saved } = await edited(pagePdf(showing('serif', 'T')), 'serif', { bold: true, italic: true });
    expect(fontsOf(saved)).toContain('Times-BoldItalic');
  });

  test("bold comes from the page's own bold face, or else from thickening, and can be undone", async () => {
    const both = await edited(await subsetPdf(['regular', 'tea'], ['bold', 'eat']), 'tea', { bold: true });
    expect([both.keepsFont, expanded(both.saved).includes('2 Tr')]).toEqual([true, false]);

    const plain = await subsetPdf(['regular', 'tea']);
    const { saved, keepsFont } = await edited(plain, 'tea', { bold: true, italic: true });
    const ink = (pdf) => pictureOf(pdf).pixels.reduce((sum, shade) => sum + 255 - shade, 0);
    expect(keepsFont).toBe(true);
    expect(ink(saved)).toBeGreaterThan(1.2 * ink(plain));
    const undone = await edited(saved, 'tea', { bold: false, italic: false });
    expect(undone.run).toMatchObject({ bold: true, italic: true });
    expect(changedBox(pictureOf(plain), pictureOf(undone.saved))).toBeNull();
  });

  test('a character that no font has is named', async () => {
    await expect(edited(pagePdf(showing('a')), 'a', { text: 'a\ue123' })).rejects.toThrow('has "\ue123"');
  });
});

describe('no copy of the old text stays in the file', () => {
  const FONT = `/Resources<</Font<</F ${HELVETICA}>>>>`;
  const TAGGED = {
    catalog: '/StructTreeRoot 4 0 R',
    page: '/StructParents 0',
    objects: ['<</K 5 0 R/ParentTree<</Nums[0[5 0 R]]>>>>', '<</S/Span/P 4 0 R/K 0/ActualText(secret)>>'],
  };
  test.each([
    ['ActualText', `/Span<</ActualText(secret)>>BDC ${showing('secret')} EMC`, {}],
    [
      'named properties',
      `/Span/P BDC ${showing('secret')} EMC`,
      { resources: '/Properties<</P<</ActualText(secret)>>>>' },
    ],
    ['the structure tree', `/Span<</MCID 0>>BDC ${showing('secret')} EMC`, TAGGED],
    [
      'overprinted bold',
      `${showing('secret')} 1 0 0 1 .3 0 cm ${showing('sec')} BT /F 12 Tf 38.67 50 Td (ret) Tj ET`,
      {},
    ],
    ['a shadow', `.7 g ${showing('secret')} 0 g 1 0 0 1 1 1 cm ${showing('secret')}`, {}],
    ['a copy that is cut off', `${showing('secret')} 0 0 5 5 re W n ${showing('secret')}`, {}],
    [
      'nested forms',
      '/A Do',
      {
        resources: '/XObject<</A 4 0 R/B 5 0 R>>',
        objects: [formOf('/B Do'), formOf(showing('secret'), FONT)],
      },
    ],
  ])('%s', async (_, content, options) => {
    const before = pagePdf(content, options);
    const { saved } = await edited(before, 'secret', { text: 'plain' });
    expect([holds(before, 'secret'), holds(saved, 'sec')]).toEqual([true, false]);
    expect(await runTexts(saved)).toEqual(['plain']);
    expect(pageTexts(saved)[0]).toContain('plain');
  });

  const sharing = (secondPage) =>
    pdfOfObjects(
      '<</Type/Catalog/Pages 2 0 R>>',
      '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 300 200]/Resources<</XObject<</A 7 0 R>>>>>>',
      '<</Type/Page/Parent 2 0 R/Contents 5 0 R>>',
      '<</Type/Page/Parent 2 0 R/Contents 6 0 R>>',
      streamOf('/A Do 1 0 0 1 0 99 cm /A Do'),
      streamOf(secondPage),
      formOf(showing('secret'), FONT),
    );

  test('a form changes only where it was tapped', async () => {
    const { saved } = await edited(sharing('/A Do'), 'secret', { text: 'plain' });
    expect(pageTexts(saved)).toEqual(['secretplain', 'secret']);
  });

  test('a form that other pages list but do not draw is emptied', async () => {
    const pdf = await opened(sharing(''));
    const saved = await pdf.save(
      (await pdf.readPage(1)).runs.map((run) => textEditOf(1, run, { text: 'plain' })),
    );
    expect([pageTexts(saved), holds(saved, 'secret')]).toEqual([['plainplain', ''], false]);
  });

  test('a ligature that only ActualText explains is still read after an edit beside it', async () => {
    const content = 'BT /F 12 Tf 20 50 Td (old o) Tj /Span<</ActualText(ffi)>>BDC (#) Tj EMC (ce) Tj ET';
    expect(textOf((await edited(pagePdf(content), 'old office', { text: 'new office' })).saved)).toBe(
      'new office',
    );
  });
});

describe('form fields and comments', () => {
  const annotated = (entries) =>
    pagePdf('', {
      catalog: '/AcroForm<</Fields[4 0 R]>>',
      page: '/Annots[4 0 R]',
      objects: [
        `<</Rect[0 0 300 200]/AP<</N 5 0 R>>${entries}>>`,
        formOf(
          `${showing('one')} 1 0 0 1 0 -20 cm ${showing('secret')}`,
          `/Resources<</Font<</F ${HELVETICA}>>>>`,
        ),
      ],
    });
  const FIELD = '/Subtype/Widget/FT/Tx/T(name)/MaxLen 12/V(one\\rsecret)/RV(secret)';

  test.each([FIELD, '/Subtype/FreeText/Contents(one\\rsecret)/RC(secret)'])(
    'value and appearance both change in %s',
    async (entries) => {
      const { saved } = await edited(annotated(entries), 'secret', { text: 'two' });
      expect([textOf(saved), holds(saved, 'secret')]).toEqual(['one two', false]);
      expect(qpdf(saved, '--json').toString()).toContain('one\\rtwo');
    },
  );

  test("a field's style, length and lock are respected", async () => {
    await expect(edited(annotated(FIELD), 'secret', { bold: true })).rejects.toThrow('only the words');
    await expect(edited(annotated(FIELD), 'secret', { text: 'far too long' })).rejects.toThrow('at most 12');
    await expect(edited(annotated(`${FIELD}/Ff 1`), 'secret', { text: 'a' })).rejects.toThrow(
      "can't be edited",
    );
  });
});

describe('text that cannot be edited', () => {
  const IMAGE = streamOf('a', '/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray');
  const BARE_FONT =
    '<</Type/Font/Subtype/Type0/Encoding/Identity-H/DescendantFonts[<</Subtype/CIDFontType2>>]>>';
  test.each([
    ['scan', `3 Tr ${showing('words')}`, {}],
    [
      'scan',
      `${showing('words')} 300 0 0 200 0 0 cm /I Do`,
      { resources: '/XObject<</I 4 0 R>>', objects: [IMAGE] },
    ],
    ['drawing', `7 Tr ${showing('words')}`, {}],
    [
      'which letters',
      '/A Do',
      {
        resources: '/XObject<</A 4 0 R>>',
        objects: [formOf(showing('abcd'), `/Resources<</Font<</F ${BARE_FONT}>>>>`)],
      },
    ],
    ['form field', '', { page: '/Annots[<</Subtype/Widget/Rect[9 9 99 29]/V(words)>>]' }],
  ])('says why: %s', async (reason, content, options) => {
    const pdf = await opened(pagePdf(content, options));
    const [run] = (await pdf.readPage(1)).runs;
    expect(run.problem).toContain(reason);
    await expect(pdf.save([textEditOf(1, run, { text: 'new' })])).rejects.toThrow("can't be edited");
  });

  test('a form that places itself is read once', async () => {
    const options = { resources: '/XObject<</A 4 0 R>>', objects: [formOf(`${showing('once')} /A Do`)] };
    expect(await runTexts(pagePdf('/A Do', options))).toEqual(['once']);
  });
});

test('a line that two bands of the page draw in different pieces is refused', async () => {
  const bands = `q 0 55 300 9 re W n ${showing('old words')} Q 0 45 300 10 re W n ${showing('old words, more')}`;
  await expect(edited(pagePdf(bands), 'old', { text: 'new words' })).rejects.toThrow('drawn twice');
});

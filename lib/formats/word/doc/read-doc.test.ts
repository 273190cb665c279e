import { Pacer } from '@/lib/utils/pacer';
import { AT_DATA, doc, letter, turnedPictureData, wordArtData } from '@/testing/fixtures/word-doc';
import { wordPlainText } from '@/testing/word-text';

import { readWord } from '../read-word';

const read = (bytes) => readWord(bytes, 'doc', { pacer: new Pacer() });

describe('a DOC', () => {
  test('gives its text in order, whatever order it is stored in', async () => {
    expect(wordPlainText(await read(letter())).split('\n')).toEqual([
      'A letter',
      'Café “prices” are высокие1, see the menu',
      '(iii) Soup',
      '(iv) Bread',
      'Tea\t\tTwo',
      'Total\tFive',
      'Yours',
      '1 In summer',
    ]);
  });

  test('keeps every emoji of a long text whole', async () => {
    const text = `a${'😀'.repeat(40_000)}`;
    expect(wordPlainText(await read(doc([`${text}\r`])))).toBe(text);
  });

  test('keeps headings and emphasis, and puts uneven rows on one grid', async () => {
    const [title, text, , , table] = (await read(letter())).sections[0].blocks;
    expect(title).toMatchObject({ layout: { heading: 1 }, inlines: [{ style: { bold: true, sizePt: 16 } }] });
    expect(text.inlines.filter(({ style }) => style.bold)).toMatchObject([
      { text: 'высокие', style: { sizePt: 12 } },
    ]);
    expect(table.columnsPt).toEqual([100, 100, 100]);
    expect(table.rows[1].cells).toMatchObject([
      { column: 0, span: 2 },
      { column: 2, span: 1 },
    ]);
  });

  test('shows the word under a phonetic guide, which is stored only in a field code', async () => {
    const bytes = doc(['\x13EQ \\* jc2 \\o\\ad(\\s\\up 10(とうきょう),東京)\x15\r']);
    expect(wordPlainText(await read(bytes))).toBe('東京');
  });

  test("keeps a picture's rotation and flip", async () => {
    const { sections } = await read(
      doc([{ text: '\x01', run: AT_DATA }, '\r'], { data: turnedPictureData() }),
    );
    expect(sections[0].blocks).toMatchObject([
      {
        widthPt: expect.closeTo(50),
        heightPt: expect.closeTo(100),
        transform: { rotation: 90, flipH: true },
      },
    ]);
  });

  test('shows WordArt that stands in the line', async () => {
    const bytes = doc([{ text: '\x01', run: AT_DATA }, '\r'], { data: wordArtData('Summer\nfair') });
    expect(wordPlainText(await read(bytes))).toBe('Summer\nfair');
  });

  test.each([
    [{ flags: 0x100 }, 'password-protected'],
    [{ version: 0x68 }, 'before 1997'],
  ])('with %j is refused with the cause', async (options, cause) => {
    await expect(read(doc(['Hello\r'], options))).rejects.toThrow(cause);
  });
});

import { compoundFile } from '@/testing/fixtures/office-binary';
import {
  buildPpt,
  lectureSlides,
  masterPrompt,
  numberedBox,
  pptStreams,
  textBox,
} from '@/testing/fixtures/old-decks';

import { deckText } from '../plain-text';
import { readSlides } from '../read-slides';

const textOf = async (bytes) => deckText(await readSlides(bytes, 'ppt'));

test('a slide lists its title, then its paragraphs, table and picture', async () => {
  const deck = await readSlides(buildPpt(lectureSlides(2)), 'ppt');
  expect(deck).toMatchObject({ width: 720, height: 540, slideCount: 2 });
  const { blocks } = await deck.slide(1);
  expect(blocks).toMatchObject([
    { kind: 'title', text: 'Lesson 2' },
    { text: 'First point', level: 0, marker: '•' },
    { text: 'A detail', level: 1 },
    { text: 'Last point', level: 0 },
    {
      kind: 'table',
      rows: [
        ['Term', 'Week'],
        ['Autumn', '2'],
      ],
    },
    { kind: 'picture', aspectRatio: 2 },
  ]);
  expect(blocks[5].load()).toMatch(/^data:image\/png;base64,iVBOR/);
});

test('text of one and two bytes a character, breaks, numbers and fields', async () => {
  const shapes = [textBox('Über\vall'), textBox('日本語 😀'), numberedBox('three\rfour'), textBox('Page *')];
  expect(await textOf(buildPpt([{ shapes }]))).toBe('Über\nall\n日本語 😀\nIII. three\nIV. four\nPage 1');
});

test("the master's text and the footer show, and the master's prompts do not", async () => {
  const options = { master: [masterPrompt('Click to edit'), textBox('Draft')], footer: 'Spring term' };
  expect(await textOf(buildPpt([{ shapes: [textBox('Own')] }], options))).toBe('Own\nDraft\nSpring term');
});

test("a placeholder's list has its numbers, which are stored away from the slide", async () => {
  const [plain, second] = lectureSlides(2);
  const [first, numbered] = (await textOf(buildPpt([plain, { ...second, numbered: 1 }]))).split('\n\n');
  expect(first).toContain('• First point');
  expect(numbered).toContain('Lesson 2\nIII. First point\nIII. A detail\nIV. Last point');
});

test('body text has bullets only where its master says so', async () => {
  const text = await textOf(buildPpt(lectureSlides(1), { bullets: [false, true] }));
  expect(text).toContain('\nFirst point\n• A detail\nLast point\n');
});

test('text that a quick save replaced is not shown', async () => {
  expect(await textOf(buildPpt([{ shapes: [textBox('Old')] }], { resaved: [textBox('New')] }))).toBe('New');
});

describe('other versions', () => {
  const streams = pptStreams([{ shapes: [textBox('Hello')] }]);
  const from95 = { 'PowerPoint Document': Buffer.alloc(64), 'PersistentStorage Directory': Buffer.alloc(8) };

  test('PowerPoint 95 is refused', async () => {
    await expect(textOf(compoundFile(from95))).rejects.toThrow('before 1997');
  });

  test('a file saved for both 95 and 97 shows its newer copy', async () => {
    const newer = Object.entries(streams).map(([name, bytes]) => [`PP97_DUALSTORAGE/${name}`, bytes]);
    expect(await textOf(compoundFile({ ...from95, ...Object.fromEntries(newer) }))).toBe('Hello');
  });

  test('an encrypted file is refused as protected', async () => {
    const user = Buffer.from(streams['Current User']);
    user.writeUInt32LE(0xf3d1c4df, 12);
    await expect(textOf(compoundFile({ ...streams, 'Current User': user }))).rejects.toThrow(
      'password-protected',
    );
  });
});

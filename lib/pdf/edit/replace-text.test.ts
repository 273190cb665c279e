import fs from 'node:fs';

import { run } from '@/scripts/cli/verbs/replace-text';
import { opened, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { showing } from '@/testing/fixtures/tool-pdfs';
import { pageTexts } from '@/testing/pdf-checks';
import { tryReplacing, wordsOf, wordsToReplace } from '@/testing/pdf-words';
import { bootPhone } from '@/testing/phone';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';
import { scratchFolder } from '@/testing/scratch';

describe('the replace-text verb', () => {
  function replacing(...options) {
    bootPhone();
    const folder = scratchFolder();
    fs.writeFileSync(`${folder}/Bill #3.pdf`, pagePdf(showing('start art, art')));
    return { folder, go: () => run([`${folder}/Bill #3.pdf`, '--out', folder, ...options]) };
  }

  test('replaces the first whole word, in a copy that never takes the place of a file', async () => {
    const { folder, go } = replacing('--page', '1', '--find', 'art', '--with', '$&(\\');
    expect([await go(), await go()]).toEqual([
      `${folder}/Bill #3_edited.pdf`,
      `${folder}/Bill #3_edited (1).pdf`,
    ]);
    expect(pageTexts(`${folder}/Bill #3_edited.pdf`)).toEqual(['start$&(\\,art']);
  });

  test.each([
    ['is not in the text', '1', 'absent', 'new'],
    ['There is no page 2', '2', 'art', 'new'],
    ['Usage', 'one', 'art', 'new'],
    ['No font on this phone has "\ue123"', '1', 'art', '\ue123'],
  ])('refuses and writes nothing: %s', async (message, page, find, replacement) => {
    const { folder, go } = replacing('--page', page, '--find', find, '--with', replacement);
    await expect(go()).rejects.toThrow(message);
    expect(fs.readdirSync(folder)).toEqual(['Bill #3.pdf']);
  });
});

describeWithPublicDocuments('one-word replacements in the public PDFs', () => {
  test('at least 90% succeed, the others are refused, and none is wrong', async () => {
    const outcomes = [];
    for (const { path, file, password = '', pages } of publicDocuments('pdf')) {
      const bytes = fs.readFileSync(path);
      const pdf = await opened(bytes, password);
      for (const page of new Set([1, Math.ceil(pages / 2), pages])) {
        const words = wordsOf(bytes, { page, password });
        for (const [index, word] of wordsToReplace(words, 6).entries()) {
          // A word of its own letters, one that few subsets can draw, and one beyond the standard fonts.
          const replacement = [[...word].reverse().join('') + word[0], 'Quixjz', 'Łódź'][index % 3];
          outcomes.push(
            `${await tryReplacing(pdf, words, word, replacement, { page, password })} (${file}: ${word})`,
          );
        }
      }
    }
    expect(outcomes.filter((outcome) => outcome.startsWith('wrong'))).toEqual([]);
    expect(outcomes.length).toBeGreaterThan(100);
    expect(
      outcomes.filter((outcome) => outcome.startsWith('done')).length / outcomes.length,
    ).toBeGreaterThanOrEqual(0.9);
  });
});

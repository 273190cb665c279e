import fs from 'node:fs';

import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { scannedPhone } from '@/testing/library';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';
import { forgetTextIndex, indexText, namesFound } from '@/testing/text-index';

afterAll(forgetTextIndex);

describeWithPublicDocuments('the index of the public documents', () => {
  test('finds each by every one of its phrases, unless it needs a password', async () => {
    const documents = publicDocuments().map((document, at) => ({
      ...document,
      name: `e20927ce${at}.${document.ext}`,
    }));
    hostPdfEngine();
    await scannedPhone(Object.fromEntries(documents.map(({ name, path }) => [name, fs.readFileSync(path)])));
    await indexText();
    const wrong = [];
    for (const { file, name, phrases, password } of documents.filter(({ opens }) => opens)) {
      for (const phrase of phrases)
        if ((await namesFound(phrase)).includes(name) === Boolean(password)) wrong.push([file, phrase]);
    }
    expect(wrong).toEqual([]);
  }, 180_000);
});

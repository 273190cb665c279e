import { Pacer } from '@/lib/utils/pacer';
import { extractFileText } from '@/platform/extract-file-text';
import { keepPdfEngineLoaded } from '@/platform/pdf-engine';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { bootPhone } from '@/testing/phone';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { joinPassages } from './join-passages';

const squeezed = (text) => text.replace(/\s/g, '').normalize('NFKC').toLowerCase();

describeWithPublicDocuments('the text of the public documents', () => {
  let releaseEngine;
  beforeAll(() => {
    bootPhone();
    hostPdfEngine();
    releaseEngine = keepPdfEngineLoaded();
  });
  afterAll(() => releaseEngine());

  test.each(publicDocuments().filter(({ opens }) => opens))(
    '$file holds its phrases',
    async ({ path, password, phrases }) => {
      const text = squeezed(await joinPassages(extractFileText(path, { pacer: new Pacer(), password })));
      expect(phrases.filter((phrase) => !text.includes(squeezed(phrase)))).toEqual([]);
    },
  );
});

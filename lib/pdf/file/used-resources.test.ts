import { Pacer } from '@/lib/utils/pacer';
import { HELVETICA, pdfOfObjects, showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { expanded, pageTexts } from '@/testing/pdf-checks';

import { openPdf } from '../open';
import { splitterFor } from '../split';

test('a part whose pages repeat a logo takes no drawing that only another page shows', async () => {
  const page = (contents, listed) =>
    `<</Type/Page/Contents ${contents} 0 R/Resources<</XObject<</Logo 9 0 R${listed}>>>>>>`;
  const form = (text) =>
    streamOf(showing(text), `/Subtype/Form/BBox[0 0 300 99]/Resources<</Font<</F ${HELVETICA}>>>>`);
  const bytes = pdfOfObjects(
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R 5 0 R 6 0 R]/Count 4/MediaBox[0 0 300 99]>>',
    page(7, ''),
    page(7, ''),
    page(7, '/Other 10 0 R'),
    page(8, '/Other 10 0 R'),
    streamOf('/Logo Do'),
    streamOf('/Other Do'),
    form('Letterhead'),
    form('Salary'),
  );
  const work = { pacer: new Pacer() };
  const partOf = splitterFor(await openPdf(bytes, work));
  const first = await partOf({ first: 1, last: 3 }, work);
  expect([pageTexts(first), expanded(first).includes('Salary')]).toEqual([
    Array(3).fill('Letterhead'),
    false,
  ]);
  expect(pageTexts(await partOf({ first: 3, last: 4 }, work))).toEqual(['Letterhead', 'Salary']);
});

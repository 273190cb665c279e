import fs from 'node:fs';

import { edited, opened } from '@/testing/fixtures/edited-pdfs';
import { applicationForm, formPdf, widget } from '@/testing/fixtures/form-pdfs';
import { pdfOfObjects, streamOf } from '@/testing/fixtures/tool-pdfs';
import { boxDistance, inkBox } from '@/testing/ink';
import { complaints, expanded, fieldValues, pageTexts } from '@/testing/pdf-checks';
import { boxOfColor, pictureOf, wordsOf } from '@/testing/pdf-words';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { fieldOpOf } from '../edit-op';

const fieldsOf = async (bytes) => (await (await opened(bytes)).readPage(1)).fields;

/** `values` are by the field's place on page 1. True ticks it. */
async function filled(bytes, values, ...otherOps) {
  const pdf = await opened(bytes);
  const { fields } = await pdf.readPage(1);
  const ops = Object.entries(values).map(([index, value]) =>
    fieldOpOf(1, fields[index], value === true ? fields[index].onState : value),
  );
  for (const op of ops) await pdf.checkField(op);
  return pdf.save([...ops, ...otherOps]);
}

const textField = (entries, options) =>
  formPdf([widget('100 722 300 742', `/FT/Tx/T(a)${entries}`)], options);

test('text, a tick and a radio button are saved as values that readers draw', async () => {
  const saved = await filled(applicationForm(), { 0: 'Zoë (Łoś)', 2: 'Leeds', 4: true, 5: true });
  expect(fieldValues(saved)).toMatchObject({
    Name: 'Zoë (Łoś)',
    Town: 'Leeds',
    Agree: '/Yes',
    Plan: '/Monthly',
  });
  expect(wordsOf(saved).find(({ text }) => text === 'Leeds').left).toBeCloseTo(152, 0);
  const picture = pictureOf(saved);
  expect(picture.colorAt(156, 263)).toBe('#000000');
  expect(boxOfColor(picture, '#0000ff')).toMatchObject({ left: 154, right: 162 });
  expect(complaints(saved)).toEqual([]);

  const again = await filled(saved, { 2: '', 4: 'Off', 6: true });
  expect((await fieldsOf(again)).map(({ value }) => value)).toEqual([
    'Zoë (Łoś)',
    '',
    '',
    '',
    'Off',
    'Off',
    'J#E4hrlich',
  ]);
  expect(pageTexts(again)[0]).not.toContain('Leeds');
  expect(pictureOf(again).colorAt(156, 263)).toBe('#ffffff');
  expect(boxOfColor(pictureOf(again), '#0000ff')).toMatchObject({ left: 254, right: 262 });
});

test('a field that shows on two pages changes on both', async () => {
  const page = (ref) => `<</Type/Page/Parent 2 0 R/Annots[${ref} 0 R]>>`;
  const bytes = pdfOfObjects(
    '<</Type/Catalog/Pages 2 0 R/AcroForm 8 0 R>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 300 200]>>',
    page(6),
    page(7),
    '<</FT/Tx/T(name)/V(Old)/Kids[6 0 R 7 0 R]>>',
    ...[1, 2].map(() => widget('20 100 200 120', '/Parent 5 0 R')),
    '<</Fields[5 0 R]>>',
  );
  expect(pageTexts(await filled(bytes, { 0: 'New' }))).toEqual(['New', 'New']);
});

describe('text is laid out as the field asks', () => {
  test('to the right, in its size and colour', async () => {
    const saved = await filled(textField('/Q 2/DA(1 0 0 rg /Helv 18 Tf)'), { 0: 'HH' });
    const expected = { left: 273, top: 103, right: 297, bottom: 116 };
    expect(boxDistance(boxOfColor(pictureOf(saved), '#ff0000'), expected)).toBeLessThan(2);
  });

  test('a character in each box', async () => {
    const words = wordsOf(await filled(textField('/Ff 16777216/MaxLen 4'), { 0: '123' }));
    expect(words.map(({ left, right }) => Math.round((left + right) / 2))).toEqual([125, 175, 225]);
  });

  test('on several lines', async () => {
    const bytes = formPdf([widget('100 642 170 742', '/FT/Tx/T(a)/Ff 4096')]);
    const saved = await filled(bytes, { 0: 'One\nTwo three fourteen' });
    expect(new Set(wordsOf(saved).map(({ top }) => Math.round(top))).size).toBe(3);
    expect((await fieldsOf(saved))[0].value).toBe('One\nTwo three fourteen');
  });

  test('upright on a turned page', async () => {
    const bytes = formPdf([widget('100 200 120 400', '/FT/Tx/T(a)/MK<</R 90>>')], { page: '/Rotate 90' });
    const saved = await filled(bytes, { 0: 'L.......' });
    expect(boxDistance(inkBox(saved), { left: 203, top: 105, right: 232, bottom: 115 })).toBeLessThan(2);
  });

  test('hidden in a password field', async () =>
    expect(pageTexts(await filled(textField('/Ff 8192'), { 0: 'abc' }))).toEqual(['***']));

  test('smaller when it is long, and refused when that is not enough', async () => {
    const saved = await filled(textField(''), { 0: `${'long '.repeat(12)}end` });
    expect(wordsOf(saved).at(-1)).toMatchObject({ text: 'end' });
    expect(inkBox(saved).right).toBeLessThan(300);
    await expect(filled(textField(''), { 0: 'long '.repeat(40) })).rejects.toThrow("doesn't fit");
    await expect(filled(textField('/MaxLen 3'), { 0: 'four' })).rejects.toThrow('at most 3');
  });
});

test('a list shows the label of the value that it stores', async () => {
  const bytes = formPdf([widget('100 722 300 742', '/FT/Ch/Ff 131072/T(a)/Opt[(Chile)[(PE)(Peru)]]/I[0]')]);
  expect((await fieldsOf(bytes))[0].options.map(({ label }) => label)).toEqual(['Chile', 'Peru']);
  const saved = await filled(bytes, { 0: 'PE' });
  expect([fieldValues(saved), pageTexts(saved)]).toEqual([{ a: 'PE' }, ['Peru']]);
});

test('locked and signature fields say why they take nothing, and hidden ones are not offered', async () => {
  const entries = ['/FT/Tx/Ff 1', '/FT/Sig', '/FT/Btn/Ff 65536'];
  const widgets = entries.map((own, index) => widget('9 9 99 29', `/T(${index})${own}`));
  const hidden = widget('9 9 99 29', '/T(h)/FT/Tx').replace('/F 4', '/F 2');
  expect((await fieldsOf(formPdf([...widgets, hidden]))).map(({ problem }) => problem)).toEqual([
    expect.stringContaining('locked'),
    expect.stringContaining('Choose Sign'),
  ]);
});

test('Hindi survives in a form that asks readers to redraw its fields, and so do its other values', async () => {
  const widgets = [
    widget('100 722 300 742', '/FT/Tx/T(a)'),
    widget('100 622 300 642', '/FT/Tx/T(b)/V(Kept)'),
  ];
  const saved = await filled(formPdf(widgets, { form: '/NeedAppearances true' }), { 0: 'नमस्ते' });
  expect([fieldValues(saved), pageTexts(saved)]).toEqual([{ a: 'नमस्ते', b: 'Kept' }, ['नमस्तेKept']]);
});

test('a tick shows in a form that asks readers to redraw its fields, and a list keeps its choices', async () => {
  const widgets = [
    widget('150 574 166 590', '/FT/Btn/T(a)/AP<</N<</Yes<<>>>>>>'),
    widget('100 722 300 742', '/FT/Ch/Ff 2097152/T(b)/Opt[(Tea)(Milk)(Jam)]/V[(Tea)(Jam)]'),
  ];
  const saved = await filled(formPdf(widgets, { form: '/NeedAppearances true' }), { 0: true });
  expect([pictureOf(saved).colorAt(156, 263), pageTexts(saved)[0]]).toEqual(['#000000', 'Tea,Jam']);
});

test('a stroke over a field that was just filled in shows above its background', async () => {
  const points = [250, 290].map((x) => ({ x, y: 732 }));
  const stroke = { type: 'ink', page: 1, color: '#ff0000', payload: { tool: 'pen', points, width: 4 } };
  const saved = await filled(textField('/MK<</BG[1 1 0]>>'), { 0: 'Ann' }, stroke);
  const { colorAt } = pictureOf(saved);
  expect([colorAt(270, 110), colorAt(200, 110), pageTexts(saved)[0]]).toEqual(['#ff0000', '#ffff00', 'Ann']);
});

describe('a hybrid form', () => {
  const DATA = `<xfa:datasets xmlns:xfa="x"\n><xfa:data><form><name>Oldname</name><sum>1</sum><sum>41 &amp; 2</sum></form></xfa:data></xfa:datasets\n>`;
  const hybrid = (xfa) =>
    formPdf(
      [
        widget(
          '100 722 300 742',
          '/FT/Tx/T(name[0])/Parent 7 0 R/V(Oldname)/RV(<p>Oldname</p>)/AP<</N 8 0 R>>',
        ),
        widget('100 622 300 642', '/FT/Tx/T(sum[1])/Parent 7 0 R'),
        '<</T(form[0])/Kids[7 0 R]>>',
        '<</T(page[0])/Parent 6 0 R/Kids[4 0 R 5 0 R]>>',
        streamOf(
          'BT /F 12 Tf 2 5 Td (Oldname) Tj ET',
          '/Subtype/Form/BBox[0 0 200 20]/Resources<</Font<</F<</Subtype/Type1/BaseFont/Helvetica>>>>>>',
        ),
        streamOf(DATA),
      ],
      { form: `/XFA ${xfa}` },
    );

  describe.each(['[(datasets)9 0 R]', '9 0 R'])('with its XFA as %s', (xfa) => {
    test.each([
      ['filling in', () => filled(hybrid(xfa), { 0: 'Newname' })],
      ['replacing text', async () => (await edited(hybrid(xfa), 'Oldname', { text: 'Newname' })).saved],
    ])('keeps no old value after %s, and loses none that only XFA held', async (_, change) => {
      const saved = await change();
      expect(expanded(saved)).not.toMatch(/Oldname|XFA/);
      expect(Object.values(fieldValues(saved))).toEqual(['Newname', '41 & 2']);
      expect(pageTexts(saved)).toEqual(['Newname41&2']);
    });
  });

  test('keeps its XFA part while no field changes', async () =>
    expect(expanded(await (await opened(hybrid('9 0 R'))).save([]))).toContain('<name>Oldname'));
});

describeWithPublicDocuments('the public forms', () => {
  test('take a value in every field, and show it', async () => {
    let count = 0;
    for (const { path, file, password } of publicDocuments('pdf')) {
      if (password) continue;
      const bytes = fs.readFileSync(path);
      const fields = await fieldsOf(bytes);
      // pdftotext reads a comb field's boxes as columns, so a field of limited length gets one letter.
      const entries = fields.flatMap(({ problem, kind, maxLength }, index) =>
        !problem && kind === 'text' ? [[index, maxLength ? 'Ж' : `Q${index}`]] : [],
      );
      if (entries.length === 0) continue;
      const saved = await filled(bytes, Object.fromEntries(entries));
      const reread = await fieldsOf(saved);
      const last = new Map(entries.map(([index, value]) => [fields[index].fieldId, value]));
      const lost = entries.filter(([index]) => reread[index].value !== last.get(fields[index].fieldId));
      const [text] = pageTexts(saved);
      const unseen = [...last.values()].filter((value) => !text.includes(value));
      expect({ file, lost, unseen }).toEqual({ file, lost: [], unseen: [] });
      expect(complaints(saved).filter((one) => !complaints(bytes).includes(one))).toEqual([]);
      count += entries.length;
    }
    expect(count).toBeGreaterThan(20);
  });
});

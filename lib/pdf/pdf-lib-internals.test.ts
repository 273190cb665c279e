import { PDFContext, PDFName, PDFNumber, PDFRef } from 'pdf-lib';

import { numberedDocument } from '@/testing/fixtures/tool-pdfs';

import { createLazyContext, createLazyStream, documentOver, entriesOf, itemsOf } from './pdf-lib-internals';

test('a document over a context has its pages and leaves its metadata alone', async () => {
  const original = await numberedDocument('A', 2);
  original.setProducer('Another app');
  const document = documentOver(original.context);
  expect([document.getPageCount(), document.getProducer()]).toEqual([2, 'Another app']);
});

test('a lazy context loads an object once, and never one that was assigned or deleted', () => {
  const load = jest.fn((ref) => PDFNumber.of(ref.objectNumber));
  const context = createLazyContext(load);
  context.assign(PDFRef.of(2), PDFName.of('Assigned'));
  context.delete(PDFRef.of(3));
  const found = [1, 1, 2, 3].map((number) => context.lookup(PDFRef.of(number))?.toString());
  expect(found).toEqual(['1', '1', '/Assigned', undefined]);
  expect(load).toHaveBeenCalledTimes(1);
  expect(context.enumerateIndirectObjects()).toHaveLength(2);
});

test('a lazy stream reads its contents only when they are used', () => {
  const read = jest.fn(() => Uint8Array.of(1, 2));
  const stream = createLazyStream(PDFContext.create().obj({}), read);
  expect(read).not.toHaveBeenCalled();
  expect([...stream.getContents()]).toEqual([1, 2]);
});

test('entries and items are the live ones', () => {
  const context = PDFContext.create();
  const [dict, array] = [context.obj({}), context.obj([])];
  const [entries, items] = [entriesOf(dict), itemsOf(array)];
  dict.set(PDFName.Type, array);
  array.push(PDFName.Page);
  expect([entries.get(PDFName.Type), items]).toEqual([array, [PDFName.Page]]);
});

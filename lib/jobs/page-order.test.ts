import { inPageOrder } from './page-order';

test('the newest export comes first, each in page order whatever its files were written in', () => {
  const oldestFirst = [
    'a_2.jpg',
    'a_10.jpg',
    'a_1.jpg',
    'photo.jpg',
    'a_1 (1).jpg',
    'a_2 (1).jpg',
    'b_7_9.png',
    'b_7_10.png',
  ];
  const pictures = oldestFirst.map((path, modifiedAt) => ({ path, modifiedAt, sizeBytes: 1 }));
  expect(
    inPageOrder(pictures)
      .map(({ path }) => path)
      .join(', '),
  ).toBe('b_7_9.png, b_7_10.png, a_1 (1).jpg, a_2 (1).jpg, photo.jpg, a_1.jpg, a_2.jpg, a_10.jpg');
});

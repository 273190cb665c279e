import { describeError } from './entry';

test("an entry has the class and the frames, and nothing of the message or the code's folder", () => {
  function readCell() {
    return new TypeError('Cannot read "Salary.xlsx"\n    at Secret (text:10:30)');
  }
  const entry = describeError(readCell());
  expect(entry).toMatch(/^TypeError\n {2}at readCell \d+:\d+\n/);
  expect(entry).not.toMatch(/Salary|Secret|\//);
});

test("Hermes' frames keep their bytecode address", () => {
  const stack = `RangeError: Salary
    at readRow (address at index.android.bundle:1:48213)
    at map (native)
    at anonymous (address at index.android.bundle:1:907)`;
  expect(describeError({ name: 'RangeError', message: 'Salary', stack })).toBe(
    'RangeError\n  at readRow 1:48213\n  at anonymous 1:907',
  );
});

test.each([
  ['Salary.xlsx', 'Error'],
  [null, 'Error'],
  [{ name: 'Salary.xlsx', code: 'Salary' }, 'Error'],
  [{ code: 'ENOENT', message: '/storage/Salary.xlsx' }, 'Error ENOENT'],
])('a thrown %j is logged as "%s"', (thrown, entry) => {
  expect(describeError(thrown)).toBe(entry);
});

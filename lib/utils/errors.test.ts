import { takeReportedBugs } from '@/testing/reported-bugs';

import { messageOf, parsing, protectedFile } from './errors';

const failureOf = (parse) => parsing(parse).catch((error) => error);
const recurse = () => 1 + recurse();

test.each([
  ['a parser rejects it', () => Promise.reject(new Error('No header'))],
  ['a read goes past its end', () => new DataView(new ArrayBuffer(2)).getUint32(0)],
])('a file is damaged when %s', async (_, parse) => {
  expect((await failureOf(parse)).message).toContain('damaged');
  expect(takeReportedBugs()).toEqual([]);
});

test.each([
  ['a missing check', () => [][0].text],
  ['endless recursion', recurse],
  ['an unchecked length', () => new Array(-1)],
])('%s is reported as a bug, and the file is not blamed', async (_, parse) => {
  const failure = await failureOf(parse);
  expect(failure.kind).toBe('internal');
  expect(messageOf(failure)).toMatch(/^Something went wrong in this app\./);
  expect(takeReportedBugs()).toEqual([failure.cause]);
});

test("a parser's own message for the user is kept", async () => {
  expect((await failureOf(() => Promise.reject(protectedFile()))).message).toContain('password-protected');
});

test('a bug that is shown twice is reported once, and its message is not shown', () => {
  const bug = new TypeError('secret');
  expect([messageOf(bug), messageOf(bug)].join()).not.toContain('secret');
  expect(takeReportedBugs()).toEqual([bug]);
});

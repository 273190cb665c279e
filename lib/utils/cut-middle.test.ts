import { cutMiddle } from './cut-middle';

test.each([
  ['statement (1).pdf', 17, 'statement (1).pdf'],
  ['Acct_Statement_4821_01122026.pdf', 23, 'Acct_Stateme…122026.pdf'],
  ['Lease of flat 14 (2).pdf', 15, 'Lease o…(2).pdf'],
  ['बीमा बीमा', 5, 'बीमा बीमा'],
  ['👩‍💻👩‍💻👩‍💻👩‍💻👩‍💻👩‍💻', 5, '👩‍💻👩‍💻…👩‍💻👩‍💻'],
])('"%s" in %i characters is "%s"', (name, capacity, expected) => {
  expect(cutMiddle(name, capacity)).toBe(expected);
});

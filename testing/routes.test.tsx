import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TOOLS } from '@/components/tools/tools';

import { numberedPdf } from './fixtures/tool-pdfs';
import { bootPhone } from './phone';
import { renderApp, routes } from './render-app';

/** A route's file, an address that leads to it, and what then shows. PDF stands for a document's path. */
const VISITS = [
  ['index', '/', 'a.pdf'],
  ['+not-found', '/nowhere', 'a.pdf'],
  ['gate', '/gate', 'Allow access', { storageGranted: false }],
  ['(tabs)/all', '/all', 'a.pdf'],
  ['(tabs)/types', '/types', 'PDF (1)'],
  ['(tabs)/favorites', '/favorites', /No favorites/],
  ['folder', '/folder?category=pdf', 'a.pdf'],
  ['duplicates', '/duplicates', 'No duplicates'],
  ['settings', '/settings', 'Documents/Converted'],
  ['viewer', '/viewer?path=PDF', '1 / 3'],
  ['editor', '/editor?mode=annotate&path=PDF', 'Save'],
  ['tools/index', '/tools', TOOLS.merge.title],
  ['picture', '/picture?path=PDF', 'a.pdf'],
  ...Object.entries(TOOLS).map(([kind, { runLabel }]) => [
    'tools/[kind]',
    `/tools/${kind}`,
    kind === 'scan' ? 'Take photo' : runLabel,
  ]),
].map(([file, address, shown, phone]) => ({ file, address, shown, phone }));

test.each(VISITS)('$address mounts on Android', async ({ address, shown, phone }) => {
  const { at } = bootPhone({ 'Download/a.pdf': await numberedPdf('A', 3) }, phone);
  await renderApp();
  await act(async () => router.push(address.replace('PDF', encodeURIComponent(at('Download/a.pdf')))));
  expect(await screen.findAllByText(shown)).not.toEqual([]);
});

test('no route is left out above', () => {
  const files = routes()
    .keys()
    .flatMap((file) => /^\.\/(.*)(?<!_layout)\.tsx$/.exec(file)?.[1] ?? []);
  expect(new Set(VISITS.map(({ file }) => file))).toEqual(new Set(files));
});

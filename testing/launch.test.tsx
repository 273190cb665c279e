// This file makes its documents without a library, because it looks at which ones have been evaluated.
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import { bootPhone } from './phone';
import { findRow, listedNames, renderApp, routes } from './render-app';

const DOCUMENT_LIBRARIES = [
  'pdf-lib',
  'fontkit',
  'htmlparser2',
  'papaparse',
  'react-native-pdf',
  'fflate',
  'encoding-detector',
  'numfmt',
  'txml',
];

/** Finds a package under node_modules, its stand-in, or a build of it in assets/generated. */
function evaluatedLibraries() {
  const files = Object.keys(require.cache).join('\n').replaceAll(path.sep, '/');
  return DOCUMENT_LIBRARIES.filter((name) => new RegExp(`(modules|generated)/${name}[/.]`).test(files));
}

test('launching and scanning evaluate no PDF or Office library', async () => {
  bootPhone({
    'a.pdf': '%PDF-1.4',
    'b.docx': 'PK\x03\x04',
    'c.xls': Buffer.from('d0cf11e0a1b11ae1'.padEnd(2048, '0'), 'hex'),
    'd.txt': 'Milk',
  });
  // The router may evaluate any route's file before the user goes there.
  const load = routes();
  load.keys().forEach(load);
  await renderApp();
  await screen.findByText('a.pdf');
  expect(listedNames()).toHaveLength(4);
  expect(evaluatedLibraries()).toEqual([]);

  fireEvent.press(await findRow('a.pdf'));
  await screen.findByText(/can't be opened/);
  expect(evaluatedLibraries()).toContain('react-native-pdf');
});

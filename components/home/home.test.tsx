import { screen } from '@testing-library/react-native';

import { filesAt } from '@/testing/fixtures/small-documents';
import { bootPhone } from '@/testing/phone';
import { listedNames, press, renderApp, settle } from '@/testing/render-app';

test('acceptance check 1: first launch', async () => {
  bootPhone(filesAt('Download/a.pdf', 'Download/b.pdf', 'card/c.pdf', 'Documents/d.docx', 'e.docx'), {
    storageGranted: false,
  });
  await renderApp();
  await press('Allow access');
  await screen.findByText('a.pdf');
  await settle();
  expect(listedNames().sort()).toEqual(['a.pdf', 'b.pdf', 'c.pdf', 'd.docx', 'e.docx']);
  await press('By type', 'tab');
  expect(await screen.findByText('PDF (3)')).toBeVisible();
  expect(screen.getByText('Word (2)')).toBeVisible();
});

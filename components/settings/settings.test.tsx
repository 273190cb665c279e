import fs from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { systemScreens } from '@/stand-in/system-screens';
import { useErrorLog } from '@/stores/error-log';
import { letter } from '@/testing/fixtures/word-doc';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp } from '@/testing/render-app';
import { takeReportedBugs } from '@/testing/reported-bugs';

test('a bug gets a calm message, and a log without names that can be shared after a restart', async () => {
  bootPhone({ 'Diagnosis.doc': letter() });
  await renderApp();
  const read = jest
    .spyOn(File.prototype, 'bytes')
    .mockRejectedValue(new TypeError('Diagnosis is not a function'));
  fireEvent.press(await findRow('Diagnosis.doc'));
  expect(await screen.findByText(/^Something went wrong in this app/)).toBeVisible();
  await waitFor(() => expect(useErrorLog.getState().entries).toHaveLength(1));
  expect(takeReportedBugs()).toHaveLength(1);

  read.mockRestore();
  useErrorLog.setState({ entries: [] });
  await renderApp();
  await press('Settings');
  await press('Share log');
  await waitFor(() => expect(systemScreens().shared).toHaveLength(1));
  const [{ path }] = systemScreens().shared;
  expect(fs.readFileSync(path, 'utf8')).toMatch(/app \d.*, android 34\nTypeError\n {2}at /);
  expect(fs.readFileSync(path, 'utf8')).not.toContain('Diagnosis');

  await press('Delete log');
  await screen.findByText('No errors recorded.');
  expect(fs.readFileSync(path, 'utf8')).toBe('');
});

import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fileSystem } from '@/platform/file-system';
import { openFile } from '@/services/open-file';
import { pdfViews } from '@/stand-in/modules/react-native-pdf';
import { backgroundWorkSettled, registerBackgroundTask, requestBackgroundTask } from '@/stores/background';
import { library, useLibrary } from '@/stores/library';
import { logLine, makeLog } from '@/testing/fixtures/texts';
import { numberedPdf, withPassword } from '@/testing/fixtures/viewed-pdfs';
import { longDocx } from '@/testing/fixtures/word-docx';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp } from '@/testing/render-app';

async function open(name, content, target) {
  const path = bootPhone({ [`Download/${name}`]: content }).at(`Download/${name}`);
  await renderApp();
  act(() => openFile(path, target));
  return path;
}

const type = (query) => fireEvent.changeText(screen.getByLabelText('Find in this document'), query);
const current = () => screen.getByTestId('find-current-match');
const userData = (path) => useLibrary.getState().userData.get(path);
const openError = async (path) => (await library()).index.byPath.get(path).openError;

afterEach(() => jest.restoreAllMocks());

describe('Find', () => {
  test('counts, steps round, says when nothing matches, and closes on Back', async () => {
    await open('notes.txt', 'Café at nine\nTea at four\nCAFE again');
    await press('Find');
    type('cafe');
    await screen.findByText('1 of 2');
    expect(current()).toHaveTextContent('Café');
    expect(screen.getByTestId('find-match')).toHaveTextContent('CAFE');
    await press('Previous match');
    await screen.findByText('2 of 2');
    expect(current()).toHaveTextContent('CAFE');
    type('cafe zebra');
    await screen.findByText('No matches');
    expect(screen.queryByTestId('find-match')).toBeNull();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByLabelText('Find in this document')).toBeNull();
    expect(screen.getByText(/Tea at four/)).toBeOnTheScreen();
  });

  test('a result whose words stand apart lands at its place, far into a long text', async () => {
    const filler = makeLog(200_000).bytes;
    const target = { place: { kind: 'offset', offset: 3 * 65_536 }, query: 'zebra walrus' };
    await open('log.txt', `zebra\n${filler}a walrus\n${filler}`, target);
    await screen.findByText('2 of 2. The words stand apart.');
    expect(await screen.findByTestId('find-current-match')).toHaveTextContent('walrus');
    await press('Next match');
    expect(await screen.findByText(logLine(1), { exact: false })).toBeOnTheScreen();
    await waitFor(() => expect(current()).toHaveTextContent('zebra'));
  });
});

describe("the header's menu", () => {
  test('stars the file, follows a rename at the same page, and closes after a delete', async () => {
    const path = await open('scan.pdf', await numberedPdf(9));
    await screen.findByText('1 / 9');
    act(() => pdfViews()[0].setPage(6));
    await press('More actions');
    await press('Favorite');
    await waitFor(() => expect(userData(path).isFavorite).toBe(true));

    await press('More actions');
    await press('Rename');
    fireEvent.changeText(await screen.findByDisplayValue('scan'), 'Lease');
    await press('Rename');
    const renamed = path.replace('scan', 'Lease');
    await waitFor(() => expect(pdfViews()).toMatchObject([{ path: renamed, page: 6 }]));
    expect(screen.getByRole('heading', { name: 'Lease.pdf' })).toBeOnTheScreen();

    await press('More actions');
    await press('Delete');
    await press('Delete');
    await waitFor(() => expect(pdfViews()).toEqual([]));
    expect(screen.queryByText('File not found')).toBeNull();
    expect(fs.existsSync(renamed)).toBe(false);
  });
});

describe('opening', () => {
  test('a file that fails gets a badge and does not count as opened', async () => {
    const path = await open('notes.txt', Buffer.from(Array.from({ length: 999 }, (_, at) => at * 37)));
    await screen.findByText("This file can't be opened");
    await waitFor(async () => expect(await openError(path)).toMatch(/not text/));
    expect(userData(path)?.accessedAt ?? null).toBeNull();
  });

  test('wrong passwords leave no badge', async () => {
    const path = await open('Payslip.pdf', withPassword(await numberedPdf(1), 'sesame'));
    for (const answer of [/2 tries left/, /1 try left/, /wrong 3 times/]) {
      fireEvent.changeText(await screen.findByLabelText('Password'), 'guess');
      await press('Unlock');
      await screen.findByText(answer);
    }
    expect(await openError(path)).toBeUndefined();
  });

  test('a slow read shows its progress and can be cancelled', async () => {
    const path = bootPhone({ 'Download/Thesis.docx': longDocx(1) }).at('Download/Thesis.docx');
    await renderApp();
    const read = jest.spyOn(fileSystem, 'readAll').mockImplementation((_path, work) => {
      work.onProgress(0.5);
      return new Promise(() => {});
    });
    act(() => openFile(path));
    await waitFor(() =>
      expect(screen.getByRole('progressbar', { name: 'Opening' })).toHaveAccessibilityValue({ now: 15 }),
    );
    await press('Cancel opening');
    await findRow('Thesis.docx');
    await expect(read.mock.calls[0][1].pacer.yieldIfDue()).rejects.toThrow('Cancelled');
  });

  test('background work waits until the viewer closes', async () => {
    await open('notes.txt', 'Hello');
    await screen.findByText('Hello');
    const task = jest.fn(async () => {});
    registerBackgroundTask('duplicates', task);
    requestBackgroundTask('duplicates');
    await act(() => backgroundWorkSettled());
    expect(task).not.toHaveBeenCalled();
    await press('Back');
    await waitFor(() => expect(task).toHaveBeenCalled());
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { fileSystem } from '@/platform/file-system';
import { logLine, makeLog } from '@/testing/fixtures/texts';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp, settle } from '@/testing/render-app';

async function open(content) {
  if (content) bootPhone({ 'Download/notes.txt': content });
  await renderApp();
  fireEvent.press(await findRow('notes.txt'));
}

afterEach(() => jest.restoreAllMocks());

test('the detected encoding is shown, can be changed, and is remembered', async () => {
  await open(Buffer.from([0xdc, 0x62, 0x65, 0x72]));
  expect(await screen.findByText('Über')).toBeOnTheScreen();
  await press('Encoding: Windows-1252');
  await press('Windows-1251', 'radio');
  expect(await screen.findByText('Ьber')).toBeOnTheScreen();
  await settle();
  await open();
  expect(await screen.findByText('Ьber')).toBeOnTheScreen();
});

test('the font and its size can be set, and are kept', async () => {
  await open('Hello');
  await press('Monospaced font', 'checkbox');
  fireEvent(screen.getByLabelText('Text size'), 'slidingComplete', 24);
  await open();
  expect(await screen.findByText('Hello')).toHaveStyle({ fontFamily: 'monospace', fontSize: 24 });
});

test('a long log is never read whole, and its end is one tap away', async () => {
  const { bytes, lineCount } = makeLog(2_000_000);
  const [ranges, wholes] = [jest.spyOn(fileSystem, 'readRange'), jest.spyOn(fileSystem, 'readAll')];
  await open(bytes);
  await screen.findByText(logLine(1), { exact: false });
  await press('Go to the last lines');
  expect(await screen.findByText(logLine(lineCount), { exact: false })).toBeOnTheScreen();
  expect(wholes.mock.calls.filter(([path]) => path.endsWith('notes.txt'))).toEqual([]);
  expect(ranges.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(bytes.length / 4);
});

test('text in the list takes no focus, which would scroll it, and a long press offers it for selecting', async () => {
  await open('IBAN GB29 NWBK 6016');
  const text = await screen.findByText('IBAN GB29 NWBK 6016');
  expect(text.props.selectable).toBeFalsy();
  fireEvent(text, 'longPress');
  await screen.findByText('Select text');
  expect(screen.getAllByText('IBAN GB29 NWBK 6016').filter(({ props }) => props.selectable)).toHaveLength(1);
});

test('the slider leads back to the start after scrolling, and the file reopens where it was left', async () => {
  const { bytes, lineCount } = makeLog(2_000_000);
  await open(bytes);
  const slideTo = async (percent) =>
    fireEvent(await screen.findByLabelText('Position in the file'), 'slidingComplete', percent);
  await slideTo(50);
  expect(await screen.findByText(logLine(Math.round(lineCount / 2)), { exact: false })).toBeOnTheScreen();
  await press('Back');
  await settle();
  await open();
  expect(await screen.findByText(logLine(Math.round(lineCount / 2)), { exact: false })).toBeOnTheScreen();
  await slideTo(0);
  expect(await screen.findByText(logLine(1), { exact: false })).toBeOnTheScreen();
});

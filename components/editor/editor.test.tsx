import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PDFHexString } from 'pdf-lib';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { passwordInUse } from '@/components/pdf/passwords';
import { MAX_EDITED_BYTES, WARN_BEFORE_EDITING_BYTES } from '@/constants/pdf-editor-limits';
import { PageFrame } from '@/lib/editor-state/page-frame';
import { fileSystem } from '@/platform/file-system';
import { pickFileToOpen } from '@/services/recent';
import { pdfViews } from '@/stand-in/modules/react-native-pdf';
import { webViewPages } from '@/stand-in/modules/react-native-webview';
import { provide, systemScreens } from '@/stand-in/system-screens';
import * as background from '@/stores/background';
import { setFavorite, useLibrary } from '@/stores/library';
import { useNotices } from '@/stores/notices';
import { keepSignature, useSignatures } from '@/stores/signatures';
import { pagePdf } from '@/testing/fixtures/edited-pdfs';
import { applicationForm } from '@/testing/fixtures/form-pdfs';
import { numberedPdf, withPassword } from '@/testing/fixtures/viewed-pdfs';
import { inkBox } from '@/testing/ink';
import { fieldValues, qpdf } from '@/testing/pdf-checks';
import { wordsOf } from '@/testing/pdf-words';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp } from '@/testing/render-app';

let phone, path;

async function openViewer(bytes) {
  phone = bootPhone({ 'Download/Lease.pdf': bytes });
  path = phone.at('Download/Lease.pdf');
  await renderApp();
  fireEvent.press(await findRow('Lease.pdf'));
}

/** The canvas fits an A4 page at one dp a point, with its corner at (8, 8). */
async function showPage(number = 1) {
  const layout = { width: 595 + 16, height: 842 + 16 };
  fireEvent(await screen.findByTestId('page-canvas'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText(`Page ${number}`);
}

/** One finger, with the events that PanGestureHandler.kt sends. One that never moves ends as a failure. */
function finger(testId, [x, y]) {
  const { handlerTag } = getByGestureTestId(testId);
  const event = { handlerTag, numberOfPointers: 1, x, y, state: State.UNDETERMINED };
  const emit = (name, changes) => act(() => DeviceEventEmitter.emit(name, { ...event, ...changes }));
  function become(state) {
    emit('onGestureHandlerStateChange', { state, oldState: event.state });
    event.state = state;
  }
  become(State.BEGAN);
  return {
    move(point) {
      [event.x, event.y] = point;
      if (event.state === State.BEGAN) become(State.ACTIVE);
      else emit('onGestureHandlerEvent');
    },
    lift: () => become(event.state === State.ACTIVE ? State.END : State.FAILED),
  };
}

async function drag(testId, start, ...way) {
  // A gesture takes its new callbacks just after a render.
  await act(() => new Promise(setImmediate));
  const touching = finger(testId, start);
  way.forEach(touching.move);
  touching.lift();
}

async function annotate() {
  await press('Annotate');
  await showPage();
  await drag('page', [108, 408], [208, 508], [308, 608]);
}

const savedView = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'To image' })).toBeOnTheScreen());

test('acceptance check 10: a signature placed on page 2 is on page 2 of the saved copy', async () => {
  const original = await numberedPdf(3);
  await openViewer(original);
  await press('Sign');
  await showPage();
  await press('Next page');
  await screen.findByLabelText('Page 2');
  await press('Add signature');
  await screen.findByLabelText('Signature pad');
  await drag('signature', [20, 120], [100, 60], [220, 120]);
  await press('Place');
  await drag('page', [305, 429], [305, 500], [305, 708]);
  await press('Save');
  await press('Save a copy');
  await savedView();

  const copy = phone.at('Download/Lease_edited.pdf');
  await waitFor(() => expect(pdfViews()).toMatchObject([{ path: copy, page: 2 }]));
  const saved = fs.readFileSync(copy);
  expect(Math.abs(inkBox(saved, 2).bottom - 732)).toBeLessThan(3);
  expect(inkBox(saved, 1)).toEqual(inkBox(original, 1));
  expect(fs.readFileSync(path)).toEqual(Buffer.from(original));
  expect(fs.readFileSync(useSignatures.getState().signatures[0].pngPath, 'latin1')).toMatch(/^.PNG/);
  await waitFor(() => expect(webViewPages().size).toBe(0));
});

test('a 500-page PDF draws one page, and a stroke redraws only itself', async () => {
  await openViewer(await numberedPdf(500));
  await annotate();
  await act(() => new Promise(setImmediate));
  const shapesDrawn = jest.spyOn(PageFrame.prototype, 'regionOf');
  const touching = finger('page', [50, 50]);
  for (const x of [60, 70, 80]) touching.move([x, 50]);
  expect(new Set(shapesDrawn.mock.calls.map(([annotation]) => annotation.key)).size).toBe(1);
  touching.lift();
  shapesDrawn.mockRestore();

  const [{ received }] = webViewPages();
  expect(received.map((text) => JSON.parse(text)).filter(({ type }) => type === 'draw')).toHaveLength(1);

  await press('Back');
  await press('Keep editing');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await press('Back');
  await press('Leave');
  await savedView();
  expect(fs.readdirSync(phone.at('Download'))).toEqual(['Lease.pdf']);
});

test('overwriting survives a full disk, and keeps the star and the password', async () => {
  const original = withPassword(await numberedPdf(1), 'sesame');
  await openViewer(original);
  await act(() => setFavorite(path, true));
  fireEvent.changeText(await screen.findByLabelText('Password'), 'sesame');
  await press('Unlock');
  await screen.findByText('1 / 1');
  await press('Edit');
  await showPage();
  await drag('page', [158, 138]);
  fireEvent.changeText(await screen.findByDisplayValue('Page 1'), 'Sheet 9');
  await press('Done');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled());

  phone.device.freeBytes = 100;
  await press('Save');
  await press('Overwrite the original');
  await press('Overwrite');
  expect(await screen.findByText('Not saved. Not enough space')).toBeOnTheScreen();
  expect(fs.readFileSync(path)).toEqual(original);

  phone.device.freeBytes = Infinity;
  await press('Overwrite the original');
  await press('Overwrite');
  await savedView();
  expect(fs.readdirSync(phone.at('Download'))).toEqual(['Lease.pdf']);
  expect(execFileSync('pdftotext', ['-upw', 'sesame', path, '-']).toString().trim()).toBe('Sheet 9');
  expect(() => execFileSync('pdftotext', [path, '-'], { stdio: 'pipe' })).toThrow('password');
  expect(useLibrary.getState().userData.get(path).isFavorite).toBe(true);
  await screen.findByText('1 / 1');
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('in Limited mode it saves through "save as", and warns of a digital signature', async () => {
  const signed = await numberedPdf(1, ({ doc: { catalog, context } }) => {
    const V = { Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of('00') };
    catalog.set(
      context.obj('AcroForm'),
      context.obj({ Fields: [context.register(context.obj({ FT: 'Sig', V }))] }),
    );
  });
  phone = bootPhone({ 'Download/Lease.pdf': signed }, { storageGranted: false });
  await renderApp();
  systemScreens().nextPick = [provide('content://mail/1', phone.at('Download/Lease.pdf'), 'Lease.pdf')];
  await act(async () => router.push({ pathname: '/viewer', params: { path: await pickFileToOpen() } }));
  await annotate();
  await press('Save');
  expect(screen.getByText(/signature will no longer hold/)).toBeOnTheScreen();
  expect(screen.queryByText('Overwrite the original')).toBeNull();

  // The first time, the user backs out of the system's dialog.
  await press('Save as');
  await screen.findByRole('button', { name: 'Save as' });
  systemScreens().nextSaveAs = phone.at('Download/Chosen.pdf');
  await press('Save as');
  await savedView();
  expect(inkBox(fs.readFileSync(phone.at('Download/Chosen.pdf'))).bottom).toBeGreaterThan(599);
});

test.each([
  [WARN_BEFORE_EDITING_BYTES, /Editing it can be slow/],
  [MAX_EDITED_BYTES, 'It is too large to edit on this phone.'],
])('a file of over %i bytes is not loaded without a word', async (limit, words) => {
  await openViewer(await numberedPdf(1));
  await screen.findByText('1 / 1');
  fs.truncateSync(path, limit + 1);
  await press('Edit');
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(webViewPages().size).toBe(0);
});

/** In points from the page's top left. */
const tap = (x, y) => drag('page', [x + 8, y + 8]);
// Counted, because a failed comparison prints the element's whole tree, which takes seconds.
const gone = (label) => waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));
const dialogClosed = () => gone('Done');
const timed = (timestamp) => ({ nativeEvent: { pageX: 100, pageY: 300, timestamp, changedTouches: [] } });

async function openForm() {
  await openViewer(applicationForm());
  await press('Edit');
  await showPage();
  await screen.findByText('Tap a field to fill it in.');
}

async function saveCopy(name = 'Lease_edited.pdf') {
  await press('Save');
  await screen.findByText(`A copy is saved beside the original, as "${name}".`);
  await press('Save a copy');
  await waitFor(() => expect(pdfViews()).toMatchObject([{ path: phone.at(`Download/${name}`) }]));
  return fs.readFileSync(phone.at(`Download/${name}`));
}

test('a form is filled in with one tap a field, and saved under the name that the dialog gives', async () => {
  await openForm();
  fs.writeFileSync(phone.at('Download/Lease_edited.pdf'), 'an earlier copy');
  for (const [row, label] of ['Name', 'Street'].entries()) {
    await tap(200, 100 + 40 * row);
    fireEvent.changeText(await screen.findByLabelText(label), `My ${label}`);
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await dialogClosed();
  }
  await tap(158, 260);
  await tap(258, 300);
  await tap(158, 300);
  await tap(200, 100);
  await screen.findByDisplayValue('My Name');

  // A double tap on Done, whose second half lands on the check box.
  fireEvent.press(screen.getByRole('button', { name: 'Done' }), timed(5000));
  fireEvent(screen.getByTestId('page-canvas'), 'touchStart', timed(5130));
  await tap(158, 260);

  expect(fieldValues(await saveCopy('Lease_edited (1).pdf'))).toEqual({
    Name: 'My Name',
    Street: 'My Street',
    Agree: '/Yes',
    Plan: '/Monthly',
  });
});

test('added text starts at the tap, in the size used last', async () => {
  await openForm();
  await tap(100, 500);
  fireEvent.changeText(await screen.findByLabelText('Text'), 'First');
  fireEvent.changeText(screen.getByLabelText('Size'), '9');
  await press('Done');
  await dialogClosed();
  await press('Add text');
  await tap(300, 100);
  expect(await screen.findByLabelText('Size')).toHaveDisplayValue('9');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Second');
  await press('Done');
  await dialogClosed();

  const words = wordsOf(await saveCopy());
  const startOf = (text) => {
    const { left, top, bottom } = words.find((word) => word.text === text);
    return [left, (top + bottom) / 2].map((length) => 5 * Math.round(length / 5));
  };
  expect([startOf('First'), startOf('Second')]).toEqual([
    [100, 500],
    [300, 100],
  ]);
});

test.each([120, 150])('two taps %i ms apart on "Overwrite the original" do not overwrite', async (gap) => {
  await openForm();
  await tap(158, 260);
  await press('Save');
  fireEvent.press(screen.getByRole('button', { name: 'Overwrite the original' }), timed(9000));
  fireEvent.press(screen.getByRole('button', { name: 'Overwrite' }), timed(9000 + gap));
  expect(screen.getByText(/is replaced by the edited PDF/)).toBeOnTheScreen();
  expect(fs.readFileSync(path)).toEqual(Buffer.from(applicationForm()));
  fireEvent.press(screen.getByRole('button', { name: 'Overwrite' }), timed(10_000));
  await savedView();
  expect(fieldValues(path).Agree).toBe('/Yes');
});

test('deleting a saved signature asks first, and shows no error', async () => {
  await openViewer(await numberedPdf(1));
  for (const x of [10, 20]) await act(() => keepSignature(`M0 0L${x} 9`, async () => new Uint8Array(9)));
  await press('Sign');
  await press('Add signature');
  await press('Delete signature 1');
  await screen.findByText('Delete this signature?');
  expect(useSignatures.getState().signatures).toHaveLength(2);
  await press('Delete');
  await gone('Delete signature 2');
  await act(() => fileSystem.stat(path));
  expect(useSignatures.getState().signatures).toMatchObject([{ strokesSvg: 'M0 0L20 9' }]);
  expect(useNotices.getState().notice).toBeNull();
});

test('"10€uro" opens an AES-128 file, is not asked for again after saving, and is then forgotten', async () => {
  const inPdfDocEncoding = '3130a075726f';
  const cipher = ['--password-mode=hex-bytes', '--encrypt', inPdfDocEncoding, '41', '128', '--use-aes=y'];
  await openViewer(qpdf(await numberedPdf(1), ...cipher, '--', '-'));
  fireEvent.changeText(await screen.findByLabelText('Password'), '10€uro');
  await press('Unlock');
  await screen.findByText('1 / 1');
  await annotate();
  await saveCopy();
  await screen.findByText('1 / 1');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await press('Back');
  await findRow('Lease_edited.pdf');
  expect([path, phone.at('Download/Lease_edited.pdf')].map(passwordInUse)).toEqual([undefined, undefined]);
});

test("the eraser says why another app's highlight stays, and the pen opens a note", async () => {
  const highlight =
    '<</Subtype/Highlight/Rect[100 700 200 720]/QuadPoints[100 720 200 720 100 700 200 700]>>';
  const note = '<</Subtype/Text/Rect[300 500 324 524]/Contents(Check this)>>';
  await openViewer(pagePdf('', { page: `/MediaBox[0 0 595 842]/Annots[${highlight}${note}]` }));
  await press('Annotate');
  await showPage();
  await tap(312, 330);
  await screen.findByDisplayValue('Check this');
  await press('Cancel');
  fireEvent.press(screen.getByText('Erase'));
  await tap(150, 132);
  expect(await screen.findByText(/only strokes drawn in this app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the editor pauses indexing, and its read of the file shows progress and can be cancelled', async () => {
  await openViewer(await numberedPdf(1));
  await screen.findByText('1 / 1');
  const pause = jest.spyOn(background, 'pauseBackgroundWork');
  const read = jest.spyOn(fileSystem, 'readAll').mockImplementation((_, work) => {
    work.onProgress(0.5);
    return new Promise(() => {});
  });
  await press('Edit');
  await waitFor(() => expect(screen.getByLabelText('Opening')).toHaveAccessibilityValue({ now: 35 }));
  expect(pause).toHaveBeenCalledTimes(1);
  await press('Cancel opening');
  await expect(read.mock.calls[0][1].pacer.yieldIfDue()).rejects.toMatchObject({ kind: 'cancelled' });
  for (const spy of [pause, read]) spy.mockRestore();
});

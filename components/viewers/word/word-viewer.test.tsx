import { act, fireEvent, screen } from '@testing-library/react-native';

import { openFile } from '@/services/open-file';
import { chartDocx, docx, longDocx, paragraph, REPORT, zipped } from '@/testing/fixtures/word-docx';
import { RTF_REPORT } from '@/testing/fixtures/word-exports';
import { bootPhone } from '@/testing/phone';
import { press, renderApp } from '@/testing/render-app';

async function open(bytes, target, name = 'a.docx') {
  const path = bootPhone().put(`Download/${name}`, bytes);
  await renderApp();
  act(() => openFile(path, target));
}

describe('the Word viewer on Android', () => {
  test('shows a document in its own formatting, and zooms it', async () => {
    await open(zipped(REPORT));
    expect(await screen.findByText('thriving')).toHaveStyle({ fontWeight: 'bold' });
    expect(screen.getByText('Roses are thriving and tall¹')).toBeOnTheScreen();
    expect(await screen.findByLabelText('A red square')).toBeOnTheScreen();

    const { fontSize } = screen.getByText('thriving').props.style;
    await press('Zoom out');
    await screen.findByText('75%');
    expect(screen.getByText('thriving').props.style.fontSize).toBeCloseTo(fontSize * 0.75);
  });

  test('has no text that takes the focus when tapped, and selects on a long press', async () => {
    await open(RTF_REPORT, undefined, 'a.doc');
    const heading = await screen.findByRole('heading', { name: 'Garden report' });
    expect(heading.props.selectable).toBeFalsy();
    fireEvent(heading, 'longPress');
    await screen.findByText('Hold a word to select and copy.');
    expect(screen.getAllByText('Garden report').filter(({ props }) => props.selectable)).toHaveLength(1);
  });

  test('opens a long document at a search result', async () => {
    await open(longDocx(40), { place: { kind: 'block', block: 300 }, query: 'chapter 31' });
    expect(await screen.findByTestId('find-current-match')).toHaveTextContent('Chapter 31');
    expect(screen.queryByText('Chapter 1')).toBeNull();
  });

  test('draws a chart, and shows the line of its data that has a match', async () => {
    await open(chartDocx(), { place: { kind: 'block', block: 0 }, query: 'pears' });
    expect(await screen.findByLabelText('Chart: Harvest')).toBeOnTheScreen();
    expect(await screen.findByTestId('find-current-match')).toHaveTextContent('Pears');
  });

  test('says so when a document is empty', async () => {
    await open(docx(paragraph('')));
    expect(await screen.findByText('This document is empty.')).toBeOnTheScreen();
  });

  test('reports a damaged file', async () => {
    await open(zipped(REPORT).subarray(0, 500));
    expect(await screen.findByText('It is damaged or incomplete.')).toBeOnTheScreen();
  });
});

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { docx, paragraph, REPORT, zipped } from '@/testing/fixtures/word-docx';
import { bootPhone } from '@/testing/phone';

import WordViewer from './word-viewer';

const SLOW_FIRST_RENDER = { timeout: 30_000 };

function open(bytes) {
  const onFailure = jest.fn();
  const path = bootPhone().put('Download/a.docx', bytes);
  render(
    <WordViewer path={path} name="a.docx" format="docx" sizeBytes={bytes.length} onFailure={onFailure} />,
  );
  return onFailure;
}

describe('the Word viewer on Android', () => {
  test('shows a document in its own formatting, and zooms it', async () => {
    open(zipped(REPORT));
    expect(await screen.findByText('thriving', {}, SLOW_FIRST_RENDER)).toHaveStyle({ fontWeight: 'bold' });
    expect(screen.getByText('Roses are thriving and tall¹')).toBeOnTheScreen();
    expect(await screen.findByLabelText('A red square')).toBeOnTheScreen();

    const { fontSize } = screen.getByText('thriving').props.style;
    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
    await screen.findByText('75%');
    expect(screen.getByText('thriving').props.style.fontSize).toBeCloseTo(fontSize * 0.75);
  });

  test('says so when a document is empty', async () => {
    open(docx(paragraph('')));
    expect(await screen.findByText('This document is empty.', {}, SLOW_FIRST_RENDER)).toBeOnTheScreen();
  });

  test('reports a damaged file', async () => {
    const onFailure = open(zipped(REPORT).subarray(0, 500));
    await waitFor(() =>
      expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'cannot-open' })),
    );
  });
});

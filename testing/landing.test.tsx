import { fireEvent, screen } from '@testing-library/react-native';

import { pauseBackgroundWork } from '@/stores/background';

import { landingCases } from './landing-cases';
import { bootPhone } from './phone';
import { describeWithPublicDocuments } from './public-documents';
import { findRow, renderApp } from './render-app';

jest.unmock('@/services/text-indexing');

describeWithPublicDocuments('a search result opens at its words', () => {
  test.each(landingCases())('$file', async ({ name, bytes, phrase }) => {
    bootPhone({ [`Download/${name}`]: bytes });
    // renderApp waits for indexing inside act(), which holds back the WebView that indexing a PDF waits for.
    const resume = pauseBackgroundWork();
    await renderApp();
    resume();
    fireEvent.changeText(screen.getByLabelText('Search documents'), phrase);
    await screen.findByTestId('snippet');
    fireEvent.press(await findRow(name));
    await screen.findByText(/^\d+ of \d+/);
    // Nothing is laid out here, and slides are drawn only once their stage has a size.
    for (const stage of screen.queryAllByTestId('slide-stage'))
      fireEvent(stage, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 600 } } });
    expect(await screen.findAllByTestId('find-current-match')).not.toHaveLength(0);
  });
});

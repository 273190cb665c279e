import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useVisit } from '@/stores/visit';

import { useVisits } from './use-visits';

const MINUTE = 60_000;

test('a visit outlasts a short absence, and the next begins where a long one did', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(MINUTE);
  renderHook(useVisits);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  const changeAt = (minute, state) => {
    now.mockReturnValue(minute * MINUTE);
    listener(state);
  };
  changeAt(2, 'background');
  changeAt(10, 'active');
  expect(useVisit.getState().startedAt).toBe(MINUTE);
  changeAt(11, 'background');
  changeAt(60, 'active');
  expect(useVisit.getState().startedAt).toBe(11 * MINUTE);
  now.mockRestore();
});

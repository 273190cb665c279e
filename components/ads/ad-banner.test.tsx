import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { AdBanner } from './ad-banner';
import { shippedAdSlot } from './ad-slot';

test('an ad gets its area', () => {
  render(<AdBanner slot={{ render: () => <View style={{ height: 50 }} /> }} />);
  expect(screen.getByLabelText('Advertisement')).toBeVisible();
});

function failToLoad() {
  throw new Error('No fill');
}

test.each([
  ['gives nothing', shippedAdSlot],
  ['throws', { render: failToLoad }],
])('the area collapses when the slot %s', (_, slot) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<AdBanner slot={slot} />);
  expect(screen.toJSON()).toBeNull();
});

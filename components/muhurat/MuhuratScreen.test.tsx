import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp } from '@/components/testing/open-app';

// A Friday's choghadiyas run Char, Labh, Amrit, Kaal; Rahu Kaal is the fourth, from 11:01 AM.
test('the dial follows its buttons, its list and a drag', async () => {
  await openApp('/muhurat?date=2025-03-14', { now: '2025-03-01T09:00:00+05:30' });
  const reading = () => screen.getByTestId('dial-reading');
  await screen.findByTestId('dial-pointer');
  expect(reading()).toHaveTextContent(/Char.*Neutral6:32\sAM/);

  // From the left of the ring, at sunrise, to far above its centre, which is noon.
  act(() =>
    fireGestureHandler(getByGestureTestId('dial-drag'), [
      { absoluteX: 0, absoluteY: 0 },
      { absoluteX: 0, absoluteY: -10 },
      { absoluteX: 180, absoluteY: -2000 },
    ]),
  );
  expect(reading()).toHaveTextContent(/Kaal.*Avoid11:01\sAM.*In Rahu Kaal/);

  fireEvent.press(screen.getByLabelText('Previous choghadiya'));
  expect(reading()).toHaveTextContent(/Amrit.*Good/);

  fireEvent.press(screen.getAllByRole('radio')[8]);
  expect(reading()).toHaveTextContent(/Rog.*Avoid6:29\sPM/);
});

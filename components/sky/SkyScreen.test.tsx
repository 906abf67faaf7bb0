import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from '@/components/testing/open-app';

// Jest has no GL, so only the canvas is left out.
jest.mock('./OrbitCanvas', () => ({ OrbitCanvas: () => null, canDraw: () => true }));

// Places are the Swiss Ephemeris's at 9:00 AM in New Delhi.
test('Sky lists the grahas, follows the slider and names the planets', async () => {
  await openApp('/sky');
  expect(await screen.findByTestId('graha-sun')).toHaveTextContent(/Kumbha 29° 35'/);
  expect(screen.getByTestId('graha-venus')).toHaveTextContent(/Retrograde/);

  fireEvent(screen.getByTestId('sky-slider'), 'valueChange', 60);
  expect(screen.getByTestId('sky-moment')).toHaveTextContent(/13 Apr 2025, 9:00\sAMIn 30 days/);
  expect(screen.getByTestId('graha-sun')).toHaveTextContent(/Meena 29° 1[45]'/);

  fireEvent.press(screen.getByLabelText('Orbits'));
  expect(await screen.findByText('Neptune')).toBeTruthy();
  expect(screen.queryByTestId('chakra')).toBeNull();
});

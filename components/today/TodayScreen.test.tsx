import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from '@/components/testing/open-app';

// Times are the Swiss Ephemeris's for New Delhi on 14 March 2025.
test('Today shows the panchang, opens a limb, and switches to Hindi in place', async () => {
  await openApp('/');
  expect(screen.getByTestId('sunrise')).toHaveTextContent(/6:32\sAM/);
  expect(screen.getByTestId('rahu-kaal')).toHaveTextContent(/11:01\sAM/);

  fireEvent.press(screen.getByTestId('tithi'));
  expect(screen.getByText('पूर्णिमा')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(screen.getByLabelText('Next day'));
  fireEvent.press(screen.getByTestId('language-switch'));
  expect(screen.getByTestId('hero')).toHaveTextContent(/शनिवार, 15 मार्च 2025.*प्रतिपदा.*चैत्र, कृष्ण पक्ष/);
});

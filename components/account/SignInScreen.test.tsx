import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from '@/components/testing/open-app';

test('sign-in checks its fields, and keeps them when the server cannot be reached', async () => {
  await openApp('/sign-in');
  fireEvent.changeText(screen.getByTestId('email'), 'meera');
  fireEvent.press(screen.getByTestId('submit'));
  expect(screen.getByText(/such as name@example.com/)).toBeTruthy();
  expect(screen.getByText('Fill this in.')).toBeTruthy();

  fireEvent.changeText(screen.getByTestId('email'), 'meera@example.org');
  fireEvent.changeText(screen.getByTestId('password'), 'jai bajrang bali');
  fireEvent.press(screen.getByTestId('submit'));
  expect(await screen.findByTestId('problem')).toHaveTextContent(/cannot be reached/);
  expect(screen.getByTestId('password')).toHaveDisplayValue('jai bajrang bali');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { launch } from '@/test/phone-app';

// As Android 13 answers: "denied" until it has asked.
jest.mock('expo-notifications', () => {
  let granted = false;
  return {
    AndroidImportance: {},
    getPermissionsAsync: async () => ({ granted, canAskAgain: true, status: granted ? 'granted' : 'denied' }),
    requestPermissionsAsync: jest.fn(async () => void (granted = true)),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

test('a minimum asks for permission, and reaching it notifies once', async () => {
  await launch('/business?segment=inventory');
  await screen.findByText('Nothing in stock yet');
  fireEvent.press(screen.getByTestId('add'));
  for (const [label, text] of Object.entries({ Name: 'Hinges', Quantity: '6', Minimum: '5' }))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1));

  const less = await screen.findByLabelText('One less: Hinges');
  fireEvent.press(less);
  fireEvent.press(less);
  expect(await screen.findByText('4 pieces')).toBeOnTheScreen();
  expect(screen.getByText('Low stock')).toBeOnTheScreen();
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { title: 'Low stock: Hinges' } }]]);
});

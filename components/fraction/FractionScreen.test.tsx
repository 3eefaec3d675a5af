import { act, fireEvent, screen } from '@testing-library/react-native';

import { launch } from '@/test/phone-app';

test('the keypad and a hardware keyboard work one sum, and a sheet takes the keys away', async () => {
  await launch('/tools/fraction');
  for (const name of ['3', 'Numerator', '1', 'Denominator', '2']) fireEvent.press(screen.getByRole('button', { name }));

  const keyboard = () => screen.queryByTestId('hardware-keys', { includeHiddenElements: true });
  const { defaultValue, onChangeText, onSubmitEditing } = keyboard().props;
  await act(async () => {
    onChangeText(`${defaultValue}+5 5/9`);
    onChangeText(`${defaultValue}+5 5/`);
    onChangeText(`${defaultValue}+5 5/8`);
    onSubmitEditing();
  });
  expect(screen.getByTestId('figure')).toHaveTextContent('9 1/8"');

  fireEvent.press(screen.getByRole('button', { name: 'Steps' }));
  expect(await screen.findByText('8 9/8 = 9 1/8')).toBeOnTheScreen();
  expect(keyboard()).toBeNull();
});

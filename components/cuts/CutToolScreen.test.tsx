import { fireEvent, screen } from '@testing-library/react-native';

import { launch } from '@/test/phone-app';

test('a part is planned and taken to the saw', async () => {
  await launch('/tools/sheet-cuts');
  fireEvent.changeText(await screen.findByLabelText('Length'), '30');
  fireEvent.changeText(screen.getByLabelText('Width'), '11 3/32');
  fireEvent.press(screen.getByRole('button', { name: 'Add part' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Plan cuts' }));
  expect(await screen.findByTestId('result-figure')).toHaveTextContent('1 sheet');
  fireEvent.press(screen.getByTestId('layout'));
  expect(await screen.findByText('Rip at 11 3/32"')).toBeOnTheScreen();
});

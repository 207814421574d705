import { fireEvent, screen, within } from '@testing-library/react-native';

import { fillField, pickDate, pressButton } from './user-actions';

/** Enters a trip from 09:00 to 17:00 on 20 January 2099. */
export async function fillRoute() {
  await fillField('Pickup', 'Jaipur Airport');
  await fillField('Drop', 'Agra');
  await pickDate('Start date', '2099-01-20');
  await fillField('Passengers', '5');
}

export async function addLine(description: string, qty: string, rate: string) {
  await pressButton('Add item');
  const line = within(screen.getAllByLabelText(/^Item \d+$/).at(-1)!);
  fireEvent(line.getByLabelText('Description'), 'focus');
  fireEvent.changeText(line.getByLabelText('Description'), description);
  fireEvent.changeText(line.getByLabelText('Quantity'), qty);
  fireEvent.changeText(line.getByLabelText('Rate'), rate);
}

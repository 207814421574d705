import { fireEvent, screen } from '@testing-library/react-native';

import { flushEffects } from './render-app';

/** Presses the control named `name`. Of several, it takes the last, which is the one in an open sheet or dialog. */
export async function pressButton(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
  await flushEffects();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushEffects();
}

/** Opens the date field `label` and picks `date` (YYYY-MM-DD). */
export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField('Picker', date);
}

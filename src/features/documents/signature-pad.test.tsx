import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SignaturePad } from './signature-pad';

it('adds a finished stroke to the signature', () => {
  const onChange = jest.fn();
  render(<SignaturePad value="M1 1L2 2" onChange={onChange} />);

  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { state: State.ACTIVE, x: 30, y: 40 },
      { state: State.END, x: 30, y: 40 },
    ]),
  );

  expect(onChange.mock.calls).toEqual([['M1 1L2 2M10 20L10 20L30 40']]);
});

it('clears the signature', () => {
  const onChange = jest.fn();
  render(<SignaturePad value="M1 1L2 2" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear signature' }));

  expect(onChange).toHaveBeenCalledWith('');
});

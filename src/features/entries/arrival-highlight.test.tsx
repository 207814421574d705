import { render, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ArrivalHighlight } from './arrival-highlight';

function getOpacity() {
  return getAnimatedStyle(screen.getByTestId('arrival-highlight')).opacity;
}

async function renderNewItem() {
  const shownKeys = new Set(['old']);
  await render(<ArrivalHighlight itemKey="new" shownKeys={shownKeys} />);
  await waitFor(() => expect(getOpacity()).toBeGreaterThan(0));
  return shownKeys;
}

it('records a highlighted item as shown', async () => {
  expect(await renderNewItem()).toContain('new');
});

it('drops the highlight when its row is recycled for an earlier item', async () => {
  const shownKeys = await renderNewItem();

  await screen.rerender(<ArrivalHighlight itemKey="old" shownKeys={shownKeys} />);

  await waitFor(() => expect(getOpacity()).toBe(0), { timeout: 1000 });
});

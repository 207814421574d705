import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './error-boundary';
import { Text } from './ui/text';

function renderFailingContent() {
  const state = { isFailing: true };
  function Content() {
    if (state.isFailing) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return state;
}

// React reports each caught error on the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('shows a recovery screen after a render error', async () => {
  renderFailingContent();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('mounts the content again on Reopen', async () => {
  const state = renderFailingContent();
  state.isFailing = false;

  fireEvent.press(await screen.findByRole('button', { name: 'Reopen' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

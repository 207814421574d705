import { render, screen } from '@testing-library/react-native';

import { Text } from './text';
import { VirtualList } from './virtual-list';

const buildList = (names) => <VirtualList data={names} renderItem={({ item }) => <Text>{String(item)}</Text>} />;

function getCellLayoutHandler(name) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it('ignores the late layout event of a removed row', async () => {
  render(buildList(['Meera', 'Imran']));
  await screen.findByText('Imran');
  const handleLayout = getCellLayoutHandler('Imran');

  screen.rerender(buildList(['Meera']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow();
});

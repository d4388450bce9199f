import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from './LongList';

const Row = ({ item }) => <Text>{item.id}</Text>;
const listOf = (...ids) => <LongList items={ids.map((id) => ({ id }))} Row={Row} />;

test('a size that arrives for a row which a search has removed is ignored', async () => {
  await render(listOf('first', 'second', 'third'));
  const { onLayout } = screen.getByText('third').parent.props;
  await screen.rerender(listOf('first'));
  const late = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 50 } } };
  expect(() => onLayout(late)).not.toThrow();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { List } from './list';
import { Text } from './text';

function NameList({ names }: { names: string[] }) {
  return <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a layout event that arrives after its row was removed', async () => {
  await renderAsync(<NameList names={['Owls', 'Bears']} />);
  const { onLayout } = screen.UNSAFE_getAllByType(View).find((view) => view.props.index === 1)!.props;

  await screen.rerenderAsync(<NameList names={['Owls']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});

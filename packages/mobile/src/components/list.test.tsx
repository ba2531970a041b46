import { render, screen } from '@testing-library/react-native';
import { List } from './list';
import { Text } from './text';

function NameList({ names }: { names: string[] }) {
  return <List items={names} getKey={(name) => name} renderItem={(name) => <Text>{name}</Text>} />;
}

describe('List', () => {
  it('ignores the late layout event of a row that was removed', async () => {
    render(<NameList names={['Arjun', 'Manoj']} />);
    let cell = await screen.findByText('Manoj');
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;
    screen.rerender(<NameList names={['Arjun']} />);
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow();
  });
});

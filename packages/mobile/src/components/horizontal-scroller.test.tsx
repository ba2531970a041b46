import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Chip, ChipRow } from './chip';

function setLayout(node, layout: { x: number; width: number }) {
  fireEvent(node, 'layout', { nativeEvent: { layout } });
}

function renderChips(rowWidth: number) {
  render(
    <ChipRow>
      <Chip title="Singles" onPress={jest.fn()} />
      <Chip title="Doubles" isSelected onPress={jest.fn()} />
    </ChipRow>,
  );
  setLayout(screen.UNSAFE_getByType(ScrollView), { x: 0, width: rowWidth });
  setLayout(screen.getByLabelText('Doubles'), { x: 500, width: 100 });
  setLayout(screen.getByLabelText('Singles'), { x: 0, width: 100 });
}

describe('HorizontalScroller', () => {
  it('starts with the selected item in its centre', () => {
    renderChips(400);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 350, animated: false });
  });

  it('centres the selected item again after its width changes', () => {
    renderChips(400);
    setLayout(screen.UNSAFE_getByType(ScrollView), { x: 0, width: 320 });
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 390, animated: true });
  });
});

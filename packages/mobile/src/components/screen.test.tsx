import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderScreen } from '@/tests/render-screen';
import { spacing } from '@/theme';
import { Screen } from './screen';
import { Text } from './text';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderWithInsets(element: ReactElement) {
  renderScreen(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function renderForm() {
  renderWithInsets(
    <Screen title="Form" parentHref="/" footer={<Text>Save</Text>}>
      <Text>Last field</Text>
    </Screen>,
  );
}

/** Adds up one style property over the native views around `text`. */
function sumAncestorStyle(text: string, property: 'paddingTop' | 'paddingBottom' | 'bottom') {
  let sum = 0;
  for (let node = screen.getByText(text).parent; node; node = node.parent) {
    if (typeof node.type === 'string') sum += StyleSheet.flatten(node.props.style)?.[property] ?? 0;
  }
  return sum;
}

const getScrollProps = () => screen.UNSAFE_getByType(ScrollView).props;

describe('the safe area', () => {
  it('keeps the header below the status bar', () => {
    renderForm();
    expect(sumAncestorStyle('Form', 'paddingTop')).toBe(INSETS.top);
  });

  it('keeps the footer above the home indicator', () => {
    renderForm();
    expect(sumAncestorStyle('Save', 'paddingBottom')).toBe(INSETS.bottom + spacing.md);
  });

  it('lets the last content scroll above the home indicator', () => {
    renderForm();
    const { paddingBottom } = StyleSheet.flatten(getScrollProps().contentContainerStyle);
    expect(paddingBottom).toBeGreaterThan(INSETS.bottom);
  });

  it.each([
    ['a stack screen', '/', INSETS.bottom + spacing.lg],
    ['a tab, whose bar covers the inset', undefined, spacing.lg],
  ] as const)('positions the floating action of %s', (_name, parentHref, expected) => {
    renderWithInsets(
      <Screen title="List" parentHref={parentHref} floatingAction={<Text>Create</Text>}>
        {null}
      </Screen>,
    );
    expect(sumAncestorStyle('Create', 'bottom')).toBe(expected);
  });
});

describe('the keyboard', () => {
  it('lifts the footer without the inset that it covers', () => {
    renderForm();
    const [stickyView] = screen.UNSAFE_root.findAll((node) => node.props.offset);
    expect(stickyView.props.offset).toEqual({ opened: INSETS.bottom });
  });

  it('scrolls the focused field clear of the footer', () => {
    renderForm();
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 120 } } });
    expect(getScrollProps().bottomOffset).toBeGreaterThan(120);
  });

  it('does not consume the first tap on a control', () => {
    renderForm();
    expect(getScrollProps().keyboardShouldPersistTaps).toBe('handled');
  });
});

import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme';
import { TIME_COLUMN_WIDTH } from './sheet-geometry';
import type { SheetScrollerProps } from './sheet-scroller-props';

/** One element scrolls on both axes, with sticky headers. It is opaque, so a scroll paints nothing. */
export function SheetScroller(props: SheetScrollerProps): ReactElement {
  const { contentWidth, contentHeight, columnHeaders, rowHeaders, children } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [initialOffsetY] = useState(props.initialOffsetY);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ top: initialOffsetY });
  }, [initialOffsetY]);

  const { background } = useColors();
  const stickyStyle: CSSProperties = { position: 'sticky', display: 'flex', background };
  const gridStyle: CSSProperties = {
    display: 'grid',
    gridTemplate: `auto ${contentHeight}px / ${TIME_COLUMN_WIDTH}px ${contentWidth}px`,
    width: 'max-content',
  };

  return (
    <div
      ref={scroller}
      tabIndex={0}
      data-testid="court-scroll"
      style={{ flex: '1 1 0', overflow: 'auto', background }}
    >
      <div style={gridStyle}>
        <div style={{ ...stickyStyle, top: 0, left: 0, zIndex: 3 }} />
        <div style={{ ...stickyStyle, top: 0, zIndex: 2 }}>{columnHeaders}</div>
        <div style={{ ...stickyStyle, left: 0, zIndex: 1 }}>{rowHeaders}</div>
        <View>{children}</View>
      </div>
    </div>
  );
}

import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useEntryRowHeight } from '../EntryRow';
import { useDeferredRows } from '../useDeferredRows';

interface Props {
  selectedIndex: number;
  /** Entry rows, and nothing else. */
  children: ReactNode[];
  testID?: string;
}

/** A show's entries. It scrolls just enough to keep the one that the pad points at in view. */
export function EntryList({ selectedIndex, children, testID }: Props) {
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const hasScrolled = useRef(false);
  const [height, setHeight] = useState(0);
  const rowHeight = useEntryRowHeight();
  const rows = useDeferredRows(children, selectedIndex);

  useEffect(() => {
    if (height === 0) return;
    // Half of each neighbour shows too, so that the list is seen to go on.
    const top = (selectedIndex - 0.5) * rowHeight;
    const y = Math.max(0, clamp(offset.current, top + 2 * rowHeight - height, top));
    if (y !== offset.current) list.current?.scrollTo({ y, animated: hasScrolled.current });
    hasScrolled.current = true;
  }, [selectedIndex, height, rowHeight]);

  return (
    <ScrollView
      ref={list}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
      testID={testID}
    >
      {rows}
    </ScrollView>
  );
}

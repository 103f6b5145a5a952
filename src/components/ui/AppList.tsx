import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useContentPadding } from '../../hooks/use-layout';

/** By default, FlashList would insert a new first row above the viewport, out of sight. */
const NO_POSITION_ANCHOR = { disabled: true };

/** FlashList fills the first screen in batches, each a render and a layout; the default is 2 rows. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 5 };

const DRAW_DISTANCE = 250;

/**
 * A layout event can arrive after a search has removed or recycled its row, and FlashList then
 * throws "index out of bounds". This cell sends each event to its current handler, if it has one.
 */
function Cell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}

export interface AppListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualised list of a `Screen` that is not scrollable itself. */
export function AppList<Item>(props: AppListProps<Item>): ReactElement {
  // The first frame holds only the visible rows.
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      CellRendererComponent={Cell}
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => setIsLoaded(true)}
      overrideProps={FIRST_RENDER_OPTIONS}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}

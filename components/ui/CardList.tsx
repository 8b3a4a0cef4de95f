import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { SCROLL_VIEW_TAB_INDEX } from './scrollFocus';

const MIN_DRAW_DISTANCE = 50;
/** FlashList's default on phones. */
const MAX_DRAW_DISTANCE = 250;

/** The default mounts the first screen two rows at a time, with a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

/** A list at its top renders few rows ahead, because each keystroke of a search replaces all of them. */
function computeDrawDistance(scrollOffset: number): number {
  return Math.min(MAX_DRAW_DISTANCE, MIN_DRAW_DISTANCE + Math.max(0, scrollOffset) / 4);
}

function Separator() {
  return <View style={styles.separator} />;
}

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onEndReached' | 'onScroll'> {
  /**
   * `loadMore` is called near the end of the list while `data` has at least `limit` items. The list returns to its top
   * when `criteriaKey` changes.
   */
  paging?: { limit: number; loadMore: () => void; criteriaKey?: string };
}

/** A virtualized list with the page padding and the spacing of cards. */
export function CardList<Item extends { id: string }>({ paging, ...props }: CardListProps<Item>) {
  const mayHaveMore = paging && (props.data?.length ?? 0) >= paging.limit;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [drawDistance, setDrawDistance] = useState(MIN_DRAW_DISTANCE);

  const scrollToTop = useEffectEvent(() => {
    const isScrolled = drawDistance > MIN_DRAW_DISTANCE;
    if (isScrolled) listRef.current?.scrollToTop({ animated: false });
  });
  useLayoutEffect(() => scrollToTop(), [paging?.criteriaKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={drawDistance}
      onScroll={({ nativeEvent }) => setDrawDistance(computeDrawDistance(nativeEvent.contentOffset.y))}
      keyExtractor={(item) => item.id}
      overrideProps={OVERRIDE_PROPS}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the last search results. A browser would blur the input on any scroll event.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // A record added at the top must come into view instead of staying above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={mayHaveMore ? paging.loadMore : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: 10 },
});

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

function Separator() {
  return <View style={styles.separator} />;
}

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onEndReached'> {
  /** `loadMore` is called near the end of the list while `data` has at least `limit` items. */
  paging?: { limit: number; loadMore: () => void };
}

/** A virtualized list with the page padding and the spacing of cards. */
export function CardList<Item extends { id: string }>({ paging, ...props }: CardListProps<Item>) {
  const mayHaveMore = paging && (props.data?.length ?? 0) >= paging.limit;
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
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

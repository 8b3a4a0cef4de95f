import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardList, Stack } from '@/components/ui';
import { spacing } from '@/theme';
import { QueryStatus } from './QueryStatus';

interface ServerListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Shown while there are rows. */
  header?: ReactNode;
}

export function ServerList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
}: ServerListProps<Item>) {
  const { data, isSuccess, isFetching, hasNextPage, fetchNextPage } = query;
  // A record that is added between two requests makes consecutive pages overlap.
  const itemsById = new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return (
    <CardList
      data={[...itemsById.values()]}
      renderItem={({ item }) => renderRow(item)}
      paging={hasNextPage && !isFetching ? { limit: itemsById.size, loadMore: () => void fetchNextPage() } : undefined}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <QueryStatus query={query} />
          {itemsById.size > 0 && header}
        </Stack>
      }
      ListEmptyComponent={isSuccess ? emptyState : null}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: spacing.sm } });

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardList, EmptyState, FloatingButton, NoMatchesState, Stack } from '@/components/ui';
import { DraftNotices, LoadedGate, Screen } from '@/features/shell';
import { spacing } from '@/theme';
import type { RouteName } from '@/types/navigation';

interface ListScreenProps<Item> extends Pick<ComponentProps<typeof CardList>, 'paging'> {
  title: string;
  toolbar?: ReactNode;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  /** Omit it for a list that is empty only while it is filtered. */
  emptyState?: ComponentProps<typeof EmptyState>;
  /** A search is active, so an empty list means no match instead of `emptyState`. */
  isFiltered?: boolean;
  /** The forms whose unsaved drafts are offered above the rows. */
  formRouteNames: RouteName[];
  createAction?: ComponentProps<typeof FloatingButton>;
}

export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>) {
  const { title, toolbar, items, renderRow, paging, emptyState, isFiltered, formRouteNames, createAction } = props;
  const insets = useSafeAreaInsets();
  const header = (
    <View style={!toolbar && styles.withoutToolbar}>
      <DraftNotices isCompanyData routeNames={formRouteNames} />
    </View>
  );
  const emptyContent = (
    <LoadedGate isCompanyData>
      {isFiltered || !emptyState ? <NoMatchesState /> : <EmptyState {...emptyState} />}
    </LoadedGate>
  );
  return (
    <Screen title={title} layout="fill" toolbar={toolbar}>
      {/* No tab bar lies below these lists to keep them clear of the home indicator. */}
      <Stack fill gap="none" style={{ marginBottom: insets.bottom }}>
        {createAction && <FloatingButton {...createAction} />}
        <CardList
          data={items}
          renderItem={({ item }) => renderRow(item)}
          paging={paging}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyContent}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ withoutToolbar: { paddingTop: spacing.lg } });

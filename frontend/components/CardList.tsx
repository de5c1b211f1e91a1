import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { useAction } from '@/utils/use-action';

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'testID'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const KEEP_NO_POSITION = { disabled: true };

/** A long list of cards below a header, with pull to refresh. For a `Screen` that does not scroll. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  onRefresh,
  ...list
}: CardListProps<Item>): ReactElement {
  const refresh = useAction(onRefresh);
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingBottom: spacing.sm },
});

import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from './theme.ts';

interface ListScreenProps<Item> {
  title: string;
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A screen that is one long list, with pull to refresh. */
export function ListScreen<Item>({
  title,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  onRefresh,
}: ListScreenProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <>
      <Stack.Screen options={{ title }} />
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
        contentContainerStyle={{
          padding: SPACE.lg,
          paddingBottom: bottom + SPACE.lg,
          gap: SPACE.md,
        }}
      />
    </>
  );
}

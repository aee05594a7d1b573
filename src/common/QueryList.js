import {useContext, useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyListContext} from './EmptyListContext';
import {QueryState} from './States';
import {VirtualList} from './VirtualList';

const getItemId = item => item.id;

/** A virtualized list over a query, paged if it has `loadMore`. `emptyState` is an element. */
export function QueryList({query, emptyState, ...listProps}) {
  const reportIsEmpty = useContext(EmptyListContext);
  const isEmpty = query.data?.length === 0;
  useLayoutEffect(() => reportIsEmpty(isEmpty), [isEmpty, reportIsEmpty]);

  return (
    <QueryState query={query}>
      {items =>
        isEmpty ? (
          emptyState
        ) : (
          <VirtualList
            data={items}
            keyExtractor={getItemId}
            onEndReached={query.loadMore}
            onEndReachedThreshold={1}
            tabIndex={0}
            contentContainerStyle={styles.content}
            {...listProps}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 12, paddingBottom: 12},
});

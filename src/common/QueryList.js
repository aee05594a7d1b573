import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {QueryState} from './States';

const getItemId = item => item.id;
// A changed search must show the top of its results, not follow a row that stayed.
const UNANCHORED_SCROLLING = {disabled: true};
/** FlashList's `overrideProps`. By default the first screenful takes a render and a layout for every two rows. */
export const FIRST_DRAW = {initialDrawBatchSize: 12};
export const DRAW_DISTANCE = 250;

/** A virtualized list over a query, paged if it has `loadMore`. `emptyState` is an element. */
export function QueryList({query, emptyState, ...listProps}) {
  return (
    <QueryState query={query}>
      {items =>
        items.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            data={items}
            keyExtractor={getItemId}
            onEndReached={query.loadMore}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            overrideProps={FIRST_DRAW}
            drawDistance={DRAW_DISTANCE}
            tabIndex={0}
            maintainVisibleContentPosition={UNANCHORED_SCROLLING}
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

import {FlashList} from '@shopify/flash-list';
import {useIsSettled} from 'hooks/useIsSettled';

const DRAW_DISTANCE = 250;
// By default the first screenful takes a render and a layout for every two rows.
const FIRST_DRAW = {initialDrawBatchSize: 50};
// A changed search or a new first row must come into view, so the list follows no row that stayed.
const UNANCHORED_SCROLLING = {disabled: true};

/** A FlashList that shows the rows of its viewport before it draws those within `drawDistance` of it. */
export function VirtualList({drawDistance = DRAW_DISTANCE, ...listProps}) {
  return (
    <FlashList
      drawDistance={useIsSettled() ? drawDistance : 0}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      {...listProps}
    />
  );
}

import {FlashList} from '@shopify/flash-list';
import {useIsSettled} from 'hooks/useIsSettled';

const DRAW_DISTANCE = 250;
/** A row or two, which cost little enough to be drawn at once. It suits a list above a footer or in a dialog. */
export const SHORT_DRAW_DISTANCE = 60;
// By default the first screenful takes a render and a layout for every two rows.
const FIRST_DRAW = {initialDrawBatchSize: 50};
// A changed search or a new first row must come into view, so the list follows no row that stayed.
const UNANCHORED_SCROLLING = {disabled: true};

/** A FlashList that shows the rows of its viewport before it draws those beyond, unless it is given a `drawDistance`. */
export function VirtualList(listProps) {
  return (
    <FlashList
      drawDistance={useIsSettled() ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      {...listProps}
    />
  );
}

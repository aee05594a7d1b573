import {Icon} from 'common/Icon';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {VirtualList} from 'common/VirtualList';
import {useLocalization} from 'localization';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import {memo, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectLines} from 'store/cart/slice';
import {CartLine} from './CartLine';
import {useNewAddition} from './useNewAddition';

// The list measures every drawn line at each addition. This still draws an appended line before it scrolls in.
const DRAW_DISTANCE = 150;

const selectLineIds = state => selectLines(state).map(line => line.id);
const renderLine = ({item}) => <CartLine lineId={item} />;

function EmptyCart() {
  const {t} = useLocalization();
  return (
    <Column isFlexible gap={8} align="center" style={styles.empty}>
      <Icon icon={ShoppingBasket} size={40} color="border" strokeWidth={1.4} />
      <Text color="textSecondary" align="center">
        {t('register.emptyCart')}
      </Text>
    </Column>
  );
}

/** Scrolls to a line that is appended while the list is shown. It is a component of its own so that the list does not render with it. */
function AutoScroll({listRef, lastLineId}) {
  const addition = useNewAddition();
  useEffect(() => {
    if (addition?.lineId === lastLineId) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }, [addition, lastLineId, listRef]);
  return null;
}

function LineList() {
  const lineIds = useSelector(selectLineIds, shallowEqual);
  const listRef = useRef(null);
  if (lineIds.length === 0) {
    return <EmptyCart />;
  }
  return (
    <>
      <VirtualList
        ref={listRef}
        data={lineIds}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={String}
        renderItem={renderLine}
        contentContainerStyle={styles.content}
      />
      <AutoScroll listRef={listRef} lastLineId={lineIds[lineIds.length - 1]} />
    </>
  );
}

export const CartLines = memo(LineList);

const styles = StyleSheet.create({
  content: {paddingHorizontal: 20},
  empty: {justifyContent: 'center', paddingHorizontal: 40, overflow: 'hidden'},
});

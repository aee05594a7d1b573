import {Icon} from 'common/Icon';
import {ListRow} from 'common/ListRow';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SWATCHES, useLayout} from 'theme';

/** A ListRow led by `icon` on the tint of `color`. A phone gives that room to the code and the amount. */
export function PromotionRow({icon, color, ...rowProps}) {
  const {isPhone} = useLayout();
  const {tint, shade} = SWATCHES[color];
  return (
    <ListRow
      leading={
        !isPhone && (
          <View style={[styles.tile, {backgroundColor: tint}]}>
            <Icon icon={icon} color={shade} />
          </View>
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});

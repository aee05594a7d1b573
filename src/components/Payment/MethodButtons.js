import {TENDER_METHODS} from '@tillwell/core';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {useLocalization} from 'localization';
import {createStyles, RADIUS, useLayout} from 'theme';
import {METHOD_ICONS} from './methodIcons';

export function MethodButtons({selectedMethod, onSelect}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const styles = useStyles();
  return (
    <Row
      gap={isPhone ? 6 : 10}
      align="stretch"
      role="radiogroup"
      aria-label={t('payment.method')}>
      {TENDER_METHODS.map(method => {
        const isSelected = method === selectedMethod;
        const color = isSelected ? 'textInverse' : 'text';
        const label = t(`common.methods.${method}`);
        return (
          <Touchable
            key={method}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onSelect(method)}
            style={[
              styles.method,
              isPhone && styles.phoneMethod,
              isSelected && styles.selected,
            ]}>
            <Icon
              icon={METHOD_ICONS[method]}
              color={color}
              size={isPhone ? 20 : 26}
            />
            <Text
              variant={isPhone ? 'caption' : 'label'}
              color={color}
              align="center">
              {isPhone && method === 'card_external'
                ? t('payment.card')
                : label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  method: {
    flex: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 4,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
  phoneMethod: {flexBasis: 'auto', minWidth: 56, minHeight: 60, gap: 2},
  selected: {backgroundColor: colors.accentFill},
}));

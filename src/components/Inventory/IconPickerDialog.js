import {Dialog} from 'common/dialogs/Dialog';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Touchable} from 'common/Touchable';
import {useLocalization} from 'localization';
import {createStyles, RADIUS} from 'theme';
import {PRODUCT_ICONS} from './productIcons';

/** Closes with an icon name, or with null for the initials. */
export function IconPickerDialog({selectedIcon, onClose}) {
  const {t} = useLocalization();
  const styles = useStyles();
  return (
    <Dialog
      title={t('inventory.iconTitle')}
      width={640}
      actions={[{title: t('inventory.noIcon'), onPress: () => onClose(null)}]}
      onClose={onClose}>
      <Row
        isWrapping
        justify="center"
        role="radiogroup"
        aria-label={t('inventory.icon')}>
        {Object.entries(PRODUCT_ICONS).map(([name, icon]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`inventory.icons.${name}`)}
            aria-checked={name === selectedIcon}
            onPress={() => onClose(name)}
            style={[styles.option, name === selectedIcon && styles.selected]}>
            <Icon
              icon={icon}
              size={26}
              strokeWidth={1.6}
              color={name === selectedIcon ? 'textInverse' : 'text'}
            />
          </Touchable>
        ))}
      </Row>
    </Dialog>
  );
}

const useStyles = createStyles(({colors}) => ({
  option: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
  selected: {backgroundColor: colors.accentFill},
}));

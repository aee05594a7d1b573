import {JOIN_CODE_LIFETIME_MS, MINUTE_MS} from '@tillwell/core';
import {Dialog} from 'common/dialogs/Dialog';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {createStyles, RADIUS, useLayout} from 'theme';

export function JoinCodeDialog({code, onClose}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const styles = useStyles();
  return (
    <Dialog
      title={t('sync.addDevice')}
      width={560}
      onClose={onClose}
      actions={[
        {title: t('common.done'), variant: 'primary', onPress: () => onClose()},
      ]}>
      <Text color="textSecondary">{t('sync.joinCodeMessage')}</Text>
      <Column style={styles.code}>
        <Text
          selectable
          variant={isPhone ? 'subheading' : 'title'}
          weight="SemiBold"
          align="center"
          testID="joinCode">
          {code}
        </Text>
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t('sync.joinCodeLifetime', {
          minutes: JOIN_CODE_LIFETIME_MS / MINUTE_MS,
        })}
      </Text>
    </Dialog>
  );
}

const useStyles = createStyles(({colors}) => ({
  code: {
    paddingHorizontal: 12,
    paddingVertical: 24,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.accentTint,
  },
}));

import {Button} from 'common/Button';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {SendButtons} from 'components/Export/SendButtons';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';

function formatFileSize(size, formatNumber) {
  return size < 1e6
    ? `${formatNumber(Math.ceil(size / 1e3))} kB`
    : `${formatNumber(Math.round(size / 1e5) / 10)} MB`;
}

/** `onRestore` is absent on a device that cannot restore. */
export function BackupRow({backup, isDisabled, onSend, onRestore}) {
  const {t, formatLocalTime, formatNumber} = useLocalization();
  const name = formatLocalTime(backup.localTime, 'dateTime');
  return (
    <Row isWrapping testID="backup-row">
      <Column style={styles.text}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`backup.reasons.${backup.reason}`)} · ${formatFileSize(
            backup.size,
            formatNumber,
          )}`}
        </Text>
      </Column>
      <Row>
        <SendButtons {...{name, isDisabled, onSend}} />
        {onRestore && (
          <Button
            title={t('common.restore')}
            label={`${t('common.restore')}: ${name}`}
            isDisabled={isDisabled}
            onPress={onRestore}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({text: {flexGrow: 1, flexBasis: 200}});

import {Divider} from 'common/Card';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {VirtualList} from 'common/VirtualList';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {formatRowError} from 'services/importing/formatRowError';

function SampleRow({values, hasPrice}) {
  const {t, formatMoney, formatNumber} = useLocalization();
  const {name, sku, barcode, category, contact, email, phone, price, stock} =
    values;
  const details = [sku, barcode, category, contact, email, phone].filter(
    Boolean,
  );
  return (
    <Row gap={16} style={styles.row}>
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {name ?? sku ?? barcode}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      <Column align="flex-end" style={styles.amounts}>
        {hasPrice && (
          <Text variant="label" align="right">
            {typeof price === 'number'
              ? formatMoney(price)
              : t(
                  price === null ? 'importing.askedPrice' : 'importing.noPrice',
                )}
          </Text>
        )}
        {stock !== undefined && (
          <Text variant="caption" color="textSecondary" align="right">
            {t('importing.stockCount', {value: formatNumber(stock)})}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function ErrorRow({error}) {
  const {t} = useLocalization();
  return (
    <Column style={styles.row} testID="import-error">
      <Text variant="label">
        {t('importing.lineNumber', {lineNumber: error.lineNumber})}
      </Text>
      <Text color="textSecondary">{formatRowError(t, error)}</Text>
    </Column>
  );
}

function LineList(props) {
  return (
    <VirtualList
      tabIndex={0}
      keyExtractor={item => String(item.lineNumber)}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

export function SampleList({rows, hasPrice}) {
  const {t} = useLocalization();
  return (
    <LineList
      data={rows}
      renderItem={({item}) => (
        <SampleRow values={item.values} hasPrice={hasPrice} />
      )}
      ListEmptyComponent={
        <Text color="textSecondary">{t('importing.noSampleRows')}</Text>
      }
    />
  );
}

export function ErrorList({errors}) {
  return (
    <LineList
      data={errors}
      renderItem={({item}) => <ErrorRow error={item} />}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 24},
  row: {minHeight: 48, paddingVertical: 8},
  amounts: {maxWidth: '50%'},
});

import {DateRangeField} from 'common/DateRangeField';
import {SelectField} from 'common/forms';
import {Row} from 'common/Stack';
import {useRecords} from 'hooks/useRecords';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {StyleSheet, View} from 'react-native';

const LISTED_STATUSES = ['invoice', 'paid', 'partially_refunded', 'refunded'];

export const NO_FILTERS = {
  dateRange: null,
  status: null,
  locationId: null,
  userId: null,
};

/** Former staff and closed locations have orders too. */
function useRecordOptions(table) {
  const archivedRecords =
    useServiceQuery('records', 'listRecords', {table, isArchived: true}).data ??
    [];
  return [...useRecords(table), ...archivedRecords].map(({id, name}) => ({
    value: id,
    label: name,
  }));
}

export function OrderFilters({filters, onChange}) {
  const {t} = useLocalization();
  const optionsByFilter = {
    status: LISTED_STATUSES.map(status => ({
      value: status,
      label: t(`common.statuses.${status}`),
    })),
    locationId: useRecordOptions('locations'),
    userId: useRecordOptions('users'),
  };

  return (
    <Row isWrapping>
      <View style={styles.filter}>
        <DateRangeField
          isOptional
          value={filters.dateRange}
          onChange={dateRange => onChange({...filters, dateRange})}
        />
      </View>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <SelectField
          key={name}
          isLabelHidden
          label={t(`orders.filterLabels.${name}`)}
          options={[
            {value: null, label: t(`orders.emptyFilters.${name}`)},
            ...options,
          ]}
          value={filters[name]}
          onChange={value => onChange({...filters, [name]: value})}
          style={styles.filter}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({filter: {flexBasis: '40%', flexGrow: 1}});

import {DateRangeField} from 'common/DateRangeField';
import {SelectField} from 'common/forms';
import {Row} from 'common/Stack';
import {useRecords} from 'hooks/useRecords';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

const LISTED_STATUSES = ['invoice', 'paid', 'partially_refunded', 'refunded'];

export const NO_FILTERS = {
  dateRange: null,
  status: null,
  locationId: null,
  userId: null,
};

function SelectFilter({name, options, filters, onChange}) {
  const {t} = useLocalization();
  return (
    <SelectField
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
  );
}

/** Former staff and closed locations have orders too. */
function RecordFilter({table, ...filterProps}) {
  const archivedRecords =
    useServiceQuery('records', 'listRecords', {table, isArchived: true}).data ??
    [];
  const options = [...useRecords(table), ...archivedRecords].map(
    ({id, name}) => ({value: id, label: name}),
  );
  return <SelectFilter options={options} {...filterProps} />;
}

function FilterRow(props) {
  const {t} = useLocalization();
  const {filters, onChange} = props;
  const statusOptions = LISTED_STATUSES.map(status => ({
    value: status,
    label: t(`common.statuses.${status}`),
  }));

  return (
    <Row isWrapping>
      <View style={styles.filter}>
        <DateRangeField
          isOptional
          value={filters.dateRange}
          onChange={dateRange => onChange({...filters, dateRange})}
        />
      </View>
      <SelectFilter name="status" options={statusOptions} {...props} />
      <RecordFilter name="locationId" table="locations" {...props} />
      <RecordFilter name="userId" table="users" {...props} />
    </Row>
  );
}

export const OrderFilters = memo(FilterRow);

const styles = StyleSheet.create({filter: {flexBasis: '40%', flexGrow: 1}});

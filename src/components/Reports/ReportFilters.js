import {Button} from 'common/Button';
import {DateRangeField} from 'common/DateRangeField';
import {useDialogs} from 'common/dialogs/context';
import {SelectField} from 'common/forms';
import {ProductPickerDialog} from 'components/Inventory/ProductPickerDialog';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Package from 'lucide-react-native/icons/package';
import {StyleSheet} from 'react-native';
import {REPORTS} from 'services/reports/definitions';
import {GROUPINGS} from 'services/reports/periods';
import {useLayout} from 'theme';

/** The controls of the toolbar that `reportId` has. `onChange` takes the changed fields of `filters`. */
export function ReportFilters({reportId, filters, productName, onChange}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {isPhone} = useLayout();
  const {data: locations = []} = useServiceQuery('reports', 'listLocations');
  const {hasGrouping, hasProduct} = REPORTS[reportId];
  const {startDate, endDate, locationId, grouping} = filters;
  const style = isPhone ? styles.phoneControl : styles.control;

  async function chooseProduct() {
    const product = await openDialog(ProductPickerDialog, {
      title: t('reports.chooseProduct'),
    });
    if (product) {
      onChange({productId: product.id});
    }
  }

  return (
    <>
      <DateRangeField
        value={{startDate, endDate}}
        onChange={onChange}
        style={style}
      />
      <SelectField
        isLabelHidden
        label={t('reports.columns.location')}
        options={[
          {value: null, label: t('reports.allLocations')},
          ...locations.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={locationId}
        onChange={value => onChange({locationId: value})}
        style={style}
      />
      {hasGrouping && (
        <SelectField
          isLabelHidden
          label={t('reports.grouping')}
          options={GROUPINGS.map(value => ({
            value,
            label: t(`reports.groupings.${value}`),
          }))}
          value={grouping}
          onChange={value => onChange({grouping: value})}
          style={style}
        />
      )}
      {hasProduct && (
        <Button
          icon={Package}
          title={productName ?? t('reports.chooseProduct')}
          label={[t('reports.chooseProduct'), productName]
            .filter(Boolean)
            .join(': ')}
          onPress={chooseProduct}
          style={style}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {maxWidth: 340},
  phoneControl: {flexGrow: 1, maxWidth: '100%'},
});

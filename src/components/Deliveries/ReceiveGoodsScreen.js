import {useRoute} from '@react-navigation/native';
import {amountField, quantityField, sumBy} from '@tillwell/core';
import {IntegerField, MoneyField, SelectField, TextField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {EmptyState} from 'common/States';
import {showToast} from 'common/toasts';
import {LineDraftScreen, useLineDraft} from 'components/ProductEntry/LineDraft';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {
  incrementLine,
  removeLine,
  updateLine,
} from 'components/ProductEntry/lines';
import {ProductEntryBar} from 'components/ProductEntry/ProductEntryBar';
import {useRecords} from 'hooks/useRecords';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';

const isQuantityValid = line => quantityField.safeParse(line.qty).success;
const isCostValid = line => amountField.safeParse(line.unitCost).success;

function DeliveryLine({line, onChange, onRemove}) {
  const {t, currencySymbol} = useLocalization();
  const {isPhone} = useLayout();
  const {name, code, qty, unitCost} = line;
  return (
    <EditorLine name={name} description={code} onRemove={onRemove}>
      <IntegerField
        isLabelHidden
        label={t('deliveries.quantityOf', {name})}
        unit={t('common.pieces')}
        value={qty}
        error={isQuantityValid(line) ? undefined : t('errors.invalidQuantity')}
        onChange={value => onChange({qty: value})}
        style={styles.quantity}
      />
      <MoneyField
        isLabelHidden
        label={t('deliveries.costOf', {name})}
        unit={
          isPhone ? currencySymbol : t('deliveries.perUnit', {currencySymbol})
        }
        value={unitCost}
        error={isCostValid(line) ? undefined : t('errors.invalidAmount')}
        onChange={value => onChange({unitCost: value})}
        style={styles.cost}
      />
    </EditorLine>
  );
}

function DeliveryFields({draft, onChange}) {
  const {t} = useLocalization();
  const suppliers = useRecords('suppliers');
  const options = [
    {value: null, label: t('deliveries.noSupplier')},
    ...suppliers.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <Row>
      <Column isFlexible>
        <SelectField
          label={t('deliveries.supplier')}
          options={options}
          value={draft.supplierId}
          onChange={supplierId => onChange({supplierId})}
        />
      </Column>
      <Column isFlexible>
        <TextField
          label={t('deliveries.reference')}
          value={draft.reference}
          onChange={reference => onChange({reference})}
        />
      </Column>
    </Row>
  );
}

function DeliveryEditor({draft, updateDraft, setLines, closeDraft}) {
  const {t, formatMoney} = useLocalization();
  const {
    mutate: receiveDelivery,
    isPending,
    error,
  } = useServiceMutation('deliveries', 'receiveDelivery', {
    onSuccess() {
      showToast(t('deliveries.received'));
      return closeDraft();
    },
  });
  const validLines = draft.lines.filter(
    line => isQuantityValid(line) && isCostValid(line),
  );

  function addProduct({id, name, sku, barcode, cost}) {
    setLines(lines =>
      incrementLine(
        lines,
        {productId: id, name, code: sku || barcode, unitCost: cost},
        'qty',
      ),
    );
  }

  return (
    <LineEditor
      toolbar={
        <>
          <DeliveryFields draft={draft} onChange={updateDraft} />
          <ProductEntryBar onProduct={addProduct} />
        </>
      }
      error={error}
      summary={{
        label: t('deliveries.totalCost'),
        value: formatMoney(sumBy(validLines, line => line.qty * line.unitCost)),
      }}
      action={{
        title: t('deliveries.addToStock'),
        isLoading: isPending,
        isDisabled:
          validLines.length === 0 || validLines.length < draft.lines.length,
        onPress: () => receiveDelivery(draft),
      }}>
      <LineList
        lines={draft.lines}
        emptyState={
          <EmptyState
            icon={PackagePlus}
            title={t('deliveries.draftEmptyTitle')}
            message={t('deliveries.draftEmptyMessage')}
          />
        }
        renderItem={({item}) => (
          <DeliveryLine
            key={item.productId}
            line={item}
            onChange={changes =>
              setLines(lines => updateLine(lines, item.productId, changes))
            }
            onRemove={() =>
              setLines(lines => removeLine(lines, item.productId))
            }
          />
        )}
      />
    </LineEditor>
  );
}

/** The `order` param (`supplierId`, `lines`) starts a delivery from a reorder list, unless one is unfinished. */
export function ReceiveGoodsScreen() {
  const {t} = useLocalization();
  const lineDraft = useLineDraft('delivery', {
    supplierId: null,
    reference: '',
    ...useRoute().params?.order,
  });

  return (
    <LineDraftScreen
      title={t('deliveries.receiveGoods')}
      subtitle={lineDraft.isResumed ? t('deliveries.resumed') : undefined}
      lineDraft={lineDraft}>
      <DeliveryEditor {...lineDraft} />
    </LineDraftScreen>
  );
}

const styles = StyleSheet.create({
  quantity: {width: 112},
  cost: {width: 196, flexShrink: 1},
});

import {useNavigation} from '@react-navigation/native';
import {quantityField, sumBy} from '@tillwell/core';
import {IntegerField} from 'common/forms';
import {ScreenHeader} from 'common/Screen';
import {DocumentActions} from 'components/Documents/DocumentActions';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {useShop, useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';

/** An empty field or 0 leaves the product out of the order. */
const isQuantityValid = ({qty}) =>
  qty === null || qty === 0 || quantityField.safeParse(qty).success;

/** It goes to the supplier, so it holds no stock figures or costs. */
function createOrderDocument({title, subtitle, lines}, t) {
  const columns = [
    {key: 'name', label: t('deliveries.product'), type: 'text'},
    {key: 'code', label: t('deliveries.code'), type: 'text'},
    {key: 'qty', label: t('deliveries.quantity'), type: 'number'},
  ];
  return {title, subtitle, fileName: title, sections: [{columns, rows: lines}]};
}

export function ReorderListDetail({list, onBack}) {
  const {t, formatDate, formatMoney} = useLocalization();
  const navigation = useNavigation();
  const {location} = useShop();
  const today = useToday();
  const {isPhone} = useLayout();
  const [typedQuantities, setTypedQuantities] = useState({});
  const supplierName = list.supplierName ?? t('deliveries.noSupplier');
  const lines = list.lines.map(line =>
    line.productId in typedQuantities
      ? {...line, qty: typedQuantities[line.productId]}
      : line,
  );
  const orderedLines = lines.filter(line => line.qty > 0);
  const canOrder = orderedLines.length > 0 && lines.every(isQuantityValid);

  async function getDocument() {
    const subtitle = [location.name, location.address, formatDate(today)]
      .filter(Boolean)
      .join(' · ');
    return createOrderDocument(
      {
        title: list.supplierName
          ? t('deliveries.reorderTitle', {name: list.supplierName})
          : t('deliveries.reorderList'),
        subtitle,
        lines: orderedLines,
      },
      t,
    );
  }

  return (
    <>
      <ScreenHeader title={supplierName} onBack={onBack}>
        <DocumentActions
          hasCsv={false}
          isCompact={isPhone}
          isDisabled={!canOrder}
          getDocument={getDocument}
          emailTo={list.supplierEmail}
        />
      </ScreenHeader>
      <LineEditor
        summary={{
          label: t('deliveries.estimatedCost'),
          value: formatMoney(
            sumBy(orderedLines, line => line.qty * line.unitCost),
          ),
        }}
        action={{
          title: t('deliveries.receiveThese'),
          isDisabled: !canOrder,
          onPress: () =>
            navigation.navigate(ROUTES.ReceiveGoods, {
              order: {supplierId: list.supplierId, lines: orderedLines},
            }),
        }}>
        <LineList
          lines={lines}
          renderItem={({item: {productId, name, stock, reorderLevel, qty}}) => (
            <EditorLine
              name={name}
              description={t('deliveries.stockAndLevel', {
                stock,
                reorderLevel,
              })}>
              <IntegerField
                key={productId}
                isLabelHidden
                label={t('deliveries.quantityOf', {name})}
                unit={t('common.pieces')}
                value={qty}
                error={
                  isQuantityValid({qty})
                    ? undefined
                    : t('errors.invalidQuantity')
                }
                onChange={value =>
                  setTypedQuantities({...typedQuantities, [productId]: value})
                }
                style={styles.quantity}
              />
            </EditorLine>
          )}
        />
      </LineEditor>
    </>
  );
}

const styles = StyleSheet.create({quantity: {width: 112}});

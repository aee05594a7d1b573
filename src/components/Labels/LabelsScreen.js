import {useNavigation, useRoute} from '@react-navigation/native';
import {quantityField, sumBy} from '@tillwell/core';
import {Card} from 'common/Card';
import {Screen, ScreenHeader} from 'common/Screen';
import {Column, Row} from 'common/Stack';
import {EmptyState, QueryState} from 'common/States';
import {Stepper} from 'common/Stepper';
import {Text} from 'common/Text';
import {IntegerField, useUnsavedChangesGuard} from 'common/forms';
import {useShareForPrinting} from 'components/Documents/useShareForPrinting';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {
  incrementLine,
  removeLine,
  updateLine,
} from 'components/ProductEntry/lines';
import {ProductEntryBar} from 'components/ProductEntry/ProductEntryBar';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Printer from 'lucide-react-native/icons/printer';
import Tags from 'lucide-react-native/icons/tags';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {getLabelsPerSheet, LABEL_LAYOUTS} from 'services/labels/labelSheet';

const createLine = ({id, name}) => ({productId: id, name});
const isCopyCountValid = line =>
  quantityField.safeParse(line.copyCount).success;

function LabelLine({line, onChange, onRemove}) {
  const {t, formatMoney} = useLocalization();
  const {productId, name, copyCount} = line;
  const [product] =
    useServiceQuery('products', 'getProductsByIds', {ids: [productId]}).data ??
    [];
  const details = product
    ? [
        product.price !== null && formatMoney(product.price),
        product.barcode || t('labels.getsBarcode'),
      ]
    : [];
  return (
    <EditorLine
      name={name}
      description={details.filter(Boolean).join(' · ')}
      onRemove={onRemove}>
      <IntegerField
        isLabelHidden
        label={t('labels.copiesOf', {name})}
        unit={t('common.pieces')}
        value={copyCount}
        error={isCopyCountValid(line) ? undefined : t('errors.invalidQuantity')}
        onChange={value => onChange({copyCount: value})}
        style={styles.copies}
      />
    </EditorLine>
  );
}

function SheetOptions({skipCount, onChange}) {
  const {t, formatNumber} = useLocalization();
  const {paperSize} = useShop().store;
  const {width, height} = LABEL_LAYOUTS[paperSize];
  const labelsPerSheet = getLabelsPerSheet(paperSize);
  return (
    <Row>
      <Column isFlexible>
        <Text variant="label">{t('labels.usedLabels')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('labels.sheet', {
            paperSize,
            labelsPerSheet,
            width: formatNumber(width),
            height: formatNumber(height),
          })}
        </Text>
      </Column>
      <Stepper
        name={t('labels.usedLabels')}
        value={skipCount}
        max={labelsPerSheet - 1}
        onChange={onChange}
      />
    </Row>
  );
}

function LabelsEditor({initialProducts}) {
  const {t, formatNumber} = useLocalization();
  const {share} = usePlatform();
  const shareForPrinting = useShareForPrinting();
  const [lines, setLines] = useState(() =>
    initialProducts.map(product => ({...createLine(product), copyCount: 1})),
  );
  // The lines as they were opened or last printed. Leaving with others asks first.
  const [savedLines, setSavedLines] = useState(lines);
  useUnsavedChangesGuard(lines.length > 0 && lines !== savedLines);
  const [skipCount, setSkipCount] = useState(0);
  const {
    mutate: printLabels,
    isPending,
    error,
  } = useServiceMutation('labels', 'createLabelSheets', {
    onSuccess: (file, request) =>
      shareForPrinting(async () => {
        if (await share.shareFile(file)) {
          setSavedLines(request.lines);
        }
      }),
  });

  return (
    <LineEditor
      toolbar={
        <>
          <ProductEntryBar
            onProduct={product =>
              setLines(current =>
                incrementLine(current, createLine(product), 'copyCount'),
              )
            }
          />
          <Card style={styles.options}>
            <SheetOptions skipCount={skipCount} onChange={setSkipCount} />
          </Card>
        </>
      }
      error={error}
      summary={{
        label: t('labels.labelCount'),
        value: formatNumber(sumBy(lines, line => line.copyCount || 0)),
      }}
      action={{
        icon: Printer,
        title: t('common.print'),
        isLoading: isPending,
        isDisabled: lines.length === 0 || !lines.every(isCopyCountValid),
        onPress: () => printLabels({lines, skipCount}),
      }}>
      <LineList
        lines={lines}
        emptyState={
          <EmptyState
            icon={Tags}
            title={t('labels.emptyTitle')}
            message={t('labels.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <LabelLine
            key={item.productId}
            line={item}
            onChange={changes =>
              setLines(updateLine(lines, item.productId, changes))
            }
            onRemove={() => setLines(removeLine(lines, item.productId))}
          />
        )}
      />
    </LineEditor>
  );
}

/** Starts with the products of the `productId` or `productIds` param. */
export function LabelsScreen() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {productId, productIds = productId ? [productId] : []} =
    useRoute().params ?? {};
  const query = useServiceQuery('products', 'getProductsByIds', {
    ids: productIds,
  });
  return (
    <Screen>
      <ScreenHeader title={t('labels.title')} onBack={navigation.goBack} />
      <QueryState query={query}>
        {products => <LabelsEditor initialProducts={products} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  copies: {width: 104},
  options: {paddingVertical: 12},
});

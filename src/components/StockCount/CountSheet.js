import {countField} from '@tillwell/core';
import {Tabs} from 'common/Chips';
import {IntegerField} from 'common/forms';
import {QueryList} from 'common/QueryList';
import {EmptyState} from 'common/States';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {
  incrementLine,
  removeLine,
  updateLine,
  upsertLine,
} from 'components/ProductEntry/lines';
import {ProductEntryBar} from 'components/ProductEntry/ProductEntryBar';
import {useRecords} from 'hooks/useRecords';
import {usePagedServiceQuery} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

const ALL_TAB = 'all';
const COUNTED_TAB = 'counted';

const createLine = ({id, name, sku, barcode}) => ({
  productId: id,
  name,
  code: sku || barcode,
  countedQuantity: null,
});
const isLineValid = line =>
  line.countedQuantity === null ||
  countField.safeParse(line.countedQuantity).success;

/** A line whose field is empty has not been counted. */
export const getCountedLines = lines =>
  lines.filter(line => line.countedQuantity !== null);

function CountLine({line, onCount, onRemove}) {
  const {t} = useLocalization();
  const {name, code, countedQuantity} = line;
  return (
    <EditorLine name={name} description={code} onRemove={onRemove}>
      <IntegerField
        isLabelHidden
        label={t('stockCounts.countOf', {name})}
        placeholder={t('stockCounts.count')}
        value={countedQuantity}
        error={isLineValid(line) ? undefined : t('errors.invalidInteger')}
        onChange={value => onCount(line, value)}
        style={styles.count}
      />
    </EditorLine>
  );
}

/** The books' figures stay hidden here, so they do not steer the count. */
export function CountSheet({draft: {lines}, setLines, onReview}) {
  const {t, formatNumber} = useLocalization();
  const {clock} = usePlatform();
  const categories = useRecords('categories');
  const [tab, setTab] = useState(lines.length > 0 ? COUNTED_TAB : ALL_TAB);
  const categoryId = [ALL_TAB, COUNTED_TAB].includes(tab) ? undefined : tab;
  const productsQuery = usePagedServiceQuery('products', 'searchProducts', {
    categoryId,
  });
  const linesByProductId = new Map(lines.map(line => [line.productId, line]));
  const countedLineCount = getCountedLines(lines).length;

  function setCount(line, countedQuantity) {
    const countedLine = {...line, countedQuantity, countedAt: clock.getTime()};
    setLines(current => upsertLine(current, countedLine));
  }

  function incrementCount(product) {
    const countedAt = clock.getTime();
    setLines(current =>
      updateLine(
        incrementLine(current, createLine(product), 'countedQuantity'),
        product.id,
        {countedAt},
      ),
    );
    setTab(COUNTED_TAB);
  }

  const renderLine = (line, onRemove) => (
    <CountLine
      key={line.productId}
      line={line}
      onCount={setCount}
      onRemove={onRemove}
    />
  );
  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      title={t('stockCounts.sheetEmptyTitle')}
      message={t('stockCounts.sheetEmptyMessage')}
    />
  );
  const tabs = [
    {value: COUNTED_TAB, label: t('stockCounts.counted')},
    {value: ALL_TAB, label: t('common.all')},
    ...categories.map(({id, name}) => ({value: id, label: name})),
  ];

  return (
    <LineEditor
      toolbar={
        <>
          <ProductEntryBar onProduct={incrementCount} />
          <Tabs
            label={t('stockCounts.title')}
            options={tabs}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      summary={{
        label: t('stockCounts.productsCounted'),
        value: formatNumber(countedLineCount),
      }}
      action={{
        title: t('stockCounts.review'),
        isDisabled: countedLineCount === 0 || !lines.every(isLineValid),
        onPress: onReview,
      }}>
      {tab === COUNTED_TAB ? (
        <LineList
          lines={lines}
          emptyState={emptyState}
          renderItem={({item}) =>
            renderLine(item, () =>
              setLines(current => removeLine(current, item.productId)),
            )
          }
        />
      ) : (
        <QueryList
          key={tab}
          query={productsQuery}
          extraData={lines}
          emptyState={emptyState}
          renderItem={({item}) =>
            renderLine(linesByProductId.get(item.id) ?? createLine(item))
          }
        />
      )}
    </LineEditor>
  );
}

const styles = StyleSheet.create({count: {width: 104}});

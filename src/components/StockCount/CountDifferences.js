import {sumBy} from '@tillwell/core';
import {Badge} from 'common/Badge';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {useLocalization} from 'localization';
import Check from 'lucide-react-native/icons/check';

const getDifference = line => line.countedQuantity - line.expectedQuantity;
const getDifferenceValue = line => getDifference(line) * line.unitCost;

function DifferenceLine({line}) {
  const {t, formatMoney, formatNumber} = useLocalization();
  const difference = getDifference(line);
  const count = formatNumber(Math.abs(difference));
  return (
    <EditorLine
      name={line.nameSnapshot}
      description={t('stockCounts.countedOfExpected', line)}>
      {difference === 0 ? (
        <Badge tone="success" icon={Check} label={t('stockCounts.matches')} />
      ) : (
        <Column align="flex-end" gap={2}>
          <Badge
            tone={difference < 0 ? 'danger' : 'warning'}
            label={t(
              difference < 0 ? 'stockCounts.missing' : 'stockCounts.extra',
              {count},
            )}
          />
          <Text weight="SemiBold">{formatMoney(getDifferenceValue(line))}</Text>
        </Column>
      )}
    </EditorLine>
  );
}

/** The lines of a count, largest difference first, with their value at cost. */
export function CountDifferences({lines, ...editorProps}) {
  const {t, formatMoney} = useLocalization();
  const sortedLines = [...lines].sort(
    (left, right) =>
      Math.abs(getDifference(right)) - Math.abs(getDifference(left)),
  );
  return (
    <LineEditor
      summary={{
        label: t('stockCounts.differenceValue'),
        value: formatMoney(sumBy(lines, getDifferenceValue)),
      }}
      {...editorProps}>
      <LineList
        lines={sortedLines}
        renderItem={({item}) => <DifferenceLine line={item} />}
      />
    </LineEditor>
  );
}

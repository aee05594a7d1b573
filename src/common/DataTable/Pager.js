import {useLocalization} from 'localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {IconButton} from '../Button';
import {Row} from '../Stack';
import {Text} from '../Text';

export function Pager({pageIndex, pageSize, rowCount, onChange, style}) {
  const {t, formatNumber} = useLocalization();
  const lastRow = Math.min((pageIndex + 1) * pageSize, rowCount);
  return (
    <Row justify="flex-end" style={style}>
      <Text color="textSecondary">
        {t('reports.rowRange', {
          first: formatNumber(pageIndex * pageSize + 1),
          last: formatNumber(lastRow),
          count: formatNumber(rowCount),
        })}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('reports.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('reports.nextPage')}
        isDisabled={lastRow === rowCount}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

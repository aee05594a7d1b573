import {useDialogs} from 'common/dialogs/context';
import {ScreenBody} from 'common/Screen';
import {Text} from 'common/Text';
import {RecordDetail} from 'components/Records/RecordDetail';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import {DiscountFormDialog} from './DiscountFormDialog';
import {FigureCard} from './FigureCard';
import {formatDiscountValue} from './formatDiscountValue';
import {PromotionRow} from './PromotionRow';
import {StatusBadge} from './StatusBadge';

function getStatus({active, archived}) {
  return active && !archived ? 'active' : 'inactive';
}

export function DiscountRow({record, ...rowProps}) {
  const localizer = useLocalization();
  return (
    <PromotionRow
      icon={BadgePercent}
      color="green"
      title={record.name}
      subtitle={localizer.t('promotions.valueOff', {
        value: formatDiscountValue(record, localizer),
      })}
      trailing={<StatusBadge status={getStatus(record)} />}
      {...rowProps}
    />
  );
}

export function DiscountDetail({id}) {
  const localizer = useLocalization();
  const {t} = localizer;
  const {openDialog} = useDialogs();
  const query = useServiceQuery('records', 'getRecord', {
    table: 'discounts',
    id,
  });
  return (
    <RecordDetail
      table="discounts"
      query={query}
      onEdit={record => openDialog(DiscountFormDialog, {record})}>
      {discount => (
        <ScreenBody>
          <FigureCard
            label={t('common.discount')}
            figure={formatDiscountValue(discount, localizer)}
            status={getStatus(discount)}>
            <Text color="textSecondary">
              {t(`promotions.discounts.notices.${getStatus(discount)}`)}
            </Text>
          </FigureCard>
        </ScreenBody>
      )}
    </RecordDetail>
  );
}

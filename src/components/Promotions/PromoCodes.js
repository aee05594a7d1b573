import {Divider, ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {ScreenBody} from 'common/Screen';
import {RecordDetail} from 'components/Records/RecordDetail';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Ticket from 'lucide-react-native/icons/ticket';
import {FigureCard} from './FigureCard';
import {formatDiscountValue} from './formatDiscountValue';
import {PromoCodeFormDialog} from './PromoCodeFormDialog';
import {PromotionRow} from './PromotionRow';
import {StatusBadge} from './StatusBadge';

function formatUses({uses, maxUses}, {t}) {
  return maxUses === null
    ? t('promotions.promoCodes.useCount', {count: uses})
    : t('promotions.promoCodes.limitedUseCount', {uses, maxUses});
}

/** `discount` is null while a sync has delivered the code but not yet its discount. */
function formatValue({discount}, localizer) {
  return discount ? formatDiscountValue(discount, localizer) : '–';
}

export function PromoCodeRow({record, ...rowProps}) {
  const localizer = useLocalization();
  const value = formatValue(record, localizer);
  return (
    <PromotionRow
      icon={Ticket}
      color="blue"
      title={record.code}
      subtitle={`${localizer.t('promotions.valueOff', {value})} · ${formatUses(
        record,
        localizer,
      )}`}
      trailing={<StatusBadge status={record.status} />}
      {...rowProps}
    />
  );
}

export function PromoCodeDetail({id}) {
  const localizer = useLocalization();
  const {t, formatDate} = localizer;
  const {openDialog} = useDialogs();
  const query = useServiceQuery('promotions', 'getPromoCode', {id});
  return (
    <RecordDetail
      table="promoCodes"
      query={query}
      onEdit={record => openDialog(PromoCodeFormDialog, {record})}>
      {promoCode => (
        <ScreenBody>
          <FigureCard
            label={t('promotions.promoCodes.orderDiscount')}
            figure={formatValue(promoCode, localizer)}
            status={promoCode.status}>
            <Divider />
            <ValueRow
              label={t('common.discount')}
              value={promoCode.discount?.name}
            />
            <ValueRow
              label={t('promotions.promoCodes.validFrom')}
              value={formatDate(promoCode.validFrom)}
            />
            <ValueRow
              label={t('promotions.promoCodes.validTo')}
              value={formatDate(promoCode.validTo)}
            />
            <ValueRow
              label={t('promotions.promoCodes.uses')}
              value={
                promoCode.maxUses === null
                  ? promoCode.uses
                  : formatUses(promoCode, localizer)
              }
            />
          </FigureCard>
        </ScreenBody>
      )}
    </RecordDetail>
  );
}

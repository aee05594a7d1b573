import {Tabs} from 'common/Chips';
import {createRecordSource} from 'components/Records/RecordList';
import {RecordListDetail} from 'components/Records/RecordListDetail';
import {useLocalization} from 'localization';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {DiscountFormDialog} from './DiscountFormDialog';
import {DiscountDetail, DiscountRow} from './Discounts';
import {IssueGiftCardDialog} from './GiftCardDialogs';
import {GiftCardDetail, GiftCardRow} from './GiftCards';
import {PromoCodeFormDialog} from './PromoCodeFormDialog';
import {PromoCodeDetail, PromoCodeRow} from './PromoCodes';

/** RecordListDetail's props, by tab. */
const TABS = {
  discounts: {
    icon: BadgePercent,
    source: createRecordSource('discounts'),
    RecordRow: DiscountRow,
    Detail: DiscountDetail,
    AddDialog: DiscountFormDialog,
  },
  promoCodes: {
    icon: Ticket,
    source: {service: 'promotions', method: 'listPromoCodes'},
    RecordRow: PromoCodeRow,
    Detail: PromoCodeDetail,
    AddDialog: PromoCodeFormDialog,
  },
  giftCards: {
    icon: Gift,
    source: {service: 'giftCards', method: 'listGiftCards'},
    hasArchive: false,
    RecordRow: GiftCardRow,
    Detail: GiftCardDetail,
    AddDialog: IssueGiftCardDialog,
  },
};

export function PromotionsScreen({navigation, route}) {
  const {t} = useLocalization();
  const {gutter} = useLayout();
  const tab = route.params?.tab ?? 'discounts';
  return (
    <RecordListDetail
      title={t(`promotions.${tab}.title`)}
      textKey={`promotions.${tab}`}
      {...TABS[tab]}>
      <Tabs
        label={t('promotions.title')}
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`promotions.${value}.title`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value, selectedId: null})}
        contentStyle={[styles.tabs, {paddingHorizontal: gutter}]}
      />
    </RecordListDetail>
  );
}

const styles = StyleSheet.create({tabs: {paddingBottom: 12}});

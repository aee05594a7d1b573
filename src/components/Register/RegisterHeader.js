import {useNavigation} from '@react-navigation/native';
import {Button, IconButton} from 'common/Button';
import {SearchField, SelectField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {PrinterStatus} from 'components/Printers/PrinterStatus';
import {ScannerPause, useResumeScanner} from 'components/Scanner/ScannerPause';
import {useScanHandler} from 'components/Scanner/useScanHandler';
import {SyncStatus} from 'components/Sync/SyncStatus';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {ROUTES} from 'navigation/routes';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';

const SORT_ORDERS = ['name', 'price', 'bestSelling'];
const SINGLE_ROW_MIN_WIDTH = 740;

function ShopTitle() {
  const {store, location} = useShop();
  const {isPhone} = useLayout();
  return (
    <Column isFlexible>
      <Text
        variant={isPhone ? 'heading' : 'title'}
        role="heading"
        numberOfLines={1}>
        {store.name}
      </Text>
      <Row isWrapping style={styles.statuses}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.location}>
          {location.name}
        </Text>
        <SyncStatus />
        <PrinterStatus />
      </Row>
    </Column>
  );
}

/** A code that is scanned or typed into the search is handled as a scan on Enter. */
function ProductSearch({search, onSearch, style}) {
  const {t} = useLocalization();
  const handleScan = useScanHandler();

  async function submitSearch({nativeEvent: {text}}) {
    if (await handleScan(text, {isSearch: true})) {
      onSearch('');
    }
  }

  return (
    <ScannerPause style={style}>
      <SearchField
        label={t('register.search')}
        value={search}
        onChange={onSearch}
        selectTextOnFocus
        onSubmitEditing={submitSearch}
      />
    </ScannerPause>
  );
}

function SortField({sort, onSort}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const resumeScanner = useResumeScanner();
  return (
    <ScannerPause style={styles.sort}>
      <SelectField
        isLabelHidden
        label={t('register.sortBy')}
        icon={isPhone ? undefined : ArrowUpDown}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`register.sortOrders.${value}`),
        }))}
        value={sort}
        onChange={value => {
          onSort(value);
          resumeScanner();
        }}
      />
    </ScannerPause>
  );
}

export function RegisterHeader({paneWidth, search, sort, onSearch, onSort}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const navigation = useNavigation();
  const isSingleRow = paneWidth >= SINGLE_ROW_MIN_WIDTH;
  const scanProps = {
    icon: ScanBarcode,
    onPress: () => navigation.navigate(ROUTES.Scanner),
  };
  const filters = (
    <>
      <ProductSearch
        search={search}
        onSearch={onSearch}
        style={isSingleRow ? styles.fixedSearch : styles.flexibleSearch}
      />
      <SortField sort={sort} onSort={onSort} />
    </>
  );

  return (
    <>
      <Row gap={10}>
        <ShopTitle />
        {isSingleRow && filters}
        {isPhone ? (
          <IconButton label={t('register.scan')} {...scanProps} />
        ) : (
          <Button title={t('register.scan')} {...scanProps} />
        )}
      </Row>
      {!isSingleRow && <Row gap={10}>{filters}</Row>}
    </>
  );
}

const styles = StyleSheet.create({
  statuses: {rowGap: 2, minHeight: 22},
  location: {flexShrink: 1},
  fixedSearch: {width: 236},
  flexibleSearch: {flex: 1},
  sort: {maxWidth: 160},
});

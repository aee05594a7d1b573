import {Column} from 'common/Stack';
import {BackupNotice} from 'components/Backup/BackupNotice';
import {HardwareScanner} from 'components/Scanner/HardwareScanner';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {CartLayout} from './CartLayout';
import {CategoryTabs} from './CategoryTabs';
import {INITIAL_FILTER, ProductGrid} from './ProductGrid';
import {RegisterHeader} from './RegisterHeader';
import {SIDE_PANE_WIDTH} from './SidePane';

const RAIL_WIDTH = 96;

/** Holds the filter and reads no cart state, so the cart and the grid render independently. */
function Catalog() {
  const {width, gutter, isPhone, isWide} = useLayout();
  const [sort, setSort] = useState(INITIAL_FILTER.sort);
  // A search covers all categories, so either filter resets the other.
  const [filter, setFilter] = useState({});
  const {search, categoryId} = {...INITIAL_FILTER, ...filter};
  const paneWidth =
    width - (isPhone ? 0 : RAIL_WIDTH) - (isWide ? SIDE_PANE_WIDTH : 0);

  return (
    <Column isFlexible>
      <Column gap={12} style={[styles.top, {paddingHorizontal: gutter}]}>
        <RegisterHeader
          paneWidth={paneWidth}
          search={search}
          sort={sort}
          onSearch={text => setFilter({search: text})}
          onSort={setSort}
        />
        <BackupNotice />
      </Column>
      <CategoryTabs
        categoryId={categoryId}
        onChange={id => setFilter({categoryId: id})}
      />
      <ProductGrid
        paneWidth={paneWidth}
        search={search}
        categoryId={categoryId}
        sort={sort}
        onResetFilter={() => setFilter({})}
      />
    </Column>
  );
}

export function RegisterScreen() {
  return (
    <HardwareScanner>
      <CartLayout>
        <Catalog />
      </CartLayout>
    </HardwareScanner>
  );
}

const styles = StyleSheet.create({
  top: {paddingTop: 16, paddingBottom: 12},
});

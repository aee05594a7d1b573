import {useIsFocused} from '@react-navigation/native';
import {useDialogs} from 'common/dialogs/context';
import {QueryList} from 'common/QueryList';
import {EmptyState, NoResultsState} from 'common/States';
import {ProductFormDialog} from 'components/Inventory/ProductFormDialog';
import {useApproval} from 'components/Login/useApproval';
import {useResumeScanner} from 'components/Scanner/ScannerPause';
import {useRecords} from 'hooks/useRecords';
import {usePagedServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useCallback, useEffect, useRef} from 'react';
import {useLayout, useTheme} from 'theme';
import {ProductTile, TILE_GAP} from './ProductTile';
import {useAddProduct} from './useAddProduct';

export const INITIAL_FILTER = {search: '', categoryId: null, sort: 'name'};

const MIN_TILE_WIDTH = 160;
const MIN_COLUMN_COUNT = 2;

function FirstProductPrompt() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const requestApproval = useApproval();

  async function createProduct() {
    const actorId = await requestApproval(
      'manageProducts',
      t('register.addProductReason'),
    );
    if (actorId) {
      openDialog(ProductFormDialog, {actorId});
    }
  }

  return (
    <EmptyState
      icon={PackagePlus}
      title={t('register.firstProductTitle')}
      message={t('register.firstProductMessage')}
      action={{
        title: t('register.addProduct'),
        icon: Plus,
        onPress: createProduct,
      }}
    />
  );
}

function EmptyGrid({search, categoryId, onResetFilter}) {
  const {t} = useLocalization();
  const action = {title: t('register.showAll'), onPress: onResetFilter};
  if (search.trim()) {
    return <NoResultsState action={action} />;
  }
  return categoryId ? (
    <EmptyState
      icon={PackageOpen}
      title={t('register.emptyCategory')}
      action={action}
    />
  ) : (
    <FirstProductPrompt />
  );
}

/** Choosing a search result ends the typing, or the next scan would extend the search text. */
function useAddFromGrid(isSearching) {
  const addProduct = useAddProduct();
  const resumeScanner = useResumeScanner();
  return useCallback(
    product => {
      if (isSearching) {
        resumeScanner();
      }
      addProduct(product);
    },
    [addProduct, isSearching, resumeScanner],
  );
}

const TileList = memo(function ProductTileList({
  query,
  paneWidth,
  onResetFilter,
  ...filter
}) {
  const {search, categoryId, sort} = filter;
  const {gutter} = useLayout();
  const {fontScale} = useTheme();
  const categories = useRecords('categories');
  const addProduct = useAddFromGrid(search !== '');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search, categoryId, sort]);

  const renderTile = useCallback(
    ({item}) => (
      <ProductTile
        product={item}
        color={categories.find(({id}) => id === item.categoryId)?.color}
        onAdd={addProduct}
      />
    ),
    [categories, addProduct],
  );
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((paneWidth - 2 * gutter) / (MIN_TILE_WIDTH * fontScale)),
  );

  return (
    <QueryList
      ref={listRef}
      query={query}
      numColumns={columnCount}
      renderItem={renderTile}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingHorizontal: gutter - TILE_GAP / 2}}
      emptyState={<EmptyGrid {...filter} onResetFilter={onResetFilter} />}
    />
  );
});

/** Holds the query, so that the tiles do not render when another screen covers them. */
export function ProductGrid(props) {
  const {search, categoryId, sort} = props;
  const query = usePagedServiceQuery(
    'products',
    'searchProducts',
    {search, categoryId, sort},
    {enabled: useIsFocused()},
  );
  return <TileList {...props} query={query} />;
}

import {Chip} from 'common/Chips';
import {SelectField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {EmptyState} from 'common/States';
import {RecordList} from 'components/Records/RecordList';
import {useRecords} from 'hooks/useRecords';
import {useLocalization} from 'localization';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ProductRow} from './ProductRow';
import {useCategory} from './useCategory';

function FilteredState({isLowStock, onAdd}) {
  const {t} = useLocalization();
  return isLowStock ? (
    <EmptyState
      icon={PackageCheck}
      title={t('inventory.noLowStockTitle')}
      message={t('inventory.noLowStockMessage')}
    />
  ) : (
    <EmptyState
      icon={Package}
      title={t('inventory.emptyCategoryTitle')}
      action={{title: t('inventory.add'), icon: Plus, onPress: onAdd}}
    />
  );
}

const FilterRow = memo(function ProductFilterRow({
  categoryId,
  isLowStock,
  onCategoryChange,
  onLowStockChange,
}) {
  const {t} = useLocalization();
  const categories = useRecords('categories');
  return (
    <Row align="stretch">
      <Column isFlexible>
        <SelectField
          isLabelHidden
          label={t('inventory.categoryFilter')}
          options={[
            {value: null, label: t('inventory.allCategories')},
            ...categories.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={categoryId}
          onChange={onCategoryChange}
        />
      </Column>
      <Chip
        label={t('inventory.lowStock')}
        icon={TriangleAlert}
        isSelected={isLowStock}
        onPress={() => onLowStockChange(!isLowStock)}
      />
    </Row>
  );
});

const SelectableRow = memo(function SelectableProductRow({
  onSelect,
  ...rowProps
}) {
  return (
    <ProductRow {...rowProps} onPress={() => onSelect(rowProps.product.id)} />
  );
});

export function prefetchProducts({prefetchPagedQuery}) {
  prefetchPagedQuery('products', 'searchProducts', {
    search: '',
    categoryId: null,
    isLowStock: false,
    isArchived: false,
  });
}

/** `onAdd(defaultValues)` opens the form of a new product. */
export function ProductList({selectedId, onSelect, onAdd}) {
  const [chosenCategoryId, setChosenCategoryId] = useState(null);
  const [isLowStock, setIsLowStock] = useState(false);
  // Deleting the chosen category ends the filter.
  const categoryId = useCategory(chosenCategoryId)?.id ?? null;
  const addProduct = () => onAdd({categoryId});

  return (
    <Column isFlexible style={styles.container}>
      <RecordList
        isImportable
        textKey="inventory"
        icon={Package}
        source={{
          service: 'products',
          method: 'searchProducts',
          params: {categoryId, isLowStock},
        }}
        onAdd={addProduct}
        filters={
          <FilterRow
            categoryId={categoryId}
            isLowStock={isLowStock}
            onCategoryChange={setChosenCategoryId}
            onLowStockChange={setIsLowStock}
          />
        }
        filteredState={
          (isLowStock || categoryId) && (
            <FilteredState isLowStock={isLowStock} onAdd={addProduct} />
          )
        }
        renderRow={product => (
          <SelectableRow
            product={product}
            isSelected={product.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({container: {paddingTop: 16}});

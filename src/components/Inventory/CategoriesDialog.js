import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Dialog} from 'common/dialogs/Dialog';
import {ListRow} from 'common/ListRow';
import {QueryList} from 'common/QueryList';
import {Row} from 'common/Stack';
import {RecordEmptyState} from 'components/Records/RecordEmptyState';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SWATCHES} from 'theme';
import {CategoryFormDialog} from './CategoryFormDialog';
import {DeleteCategoryDialog} from './DeleteCategoryDialog';

function CategoryRow({category, isFirst, isLast}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {mutate: moveCategory} = useServiceMutation(
    'inventory',
    'moveCategory',
    {onError: useErrorToast()},
  );
  const {id, name, color, productCount} = category;
  return (
    <Row gap={0}>
      <ListRow
        title={name}
        subtitle={t('inventory.categories.productCount', {count: productCount})}
        leading={
          <View
            style={[styles.dot, {backgroundColor: SWATCHES[color].shade}]}
          />
        }
        onPress={() => openDialog(CategoryFormDialog, {record: category})}
        style={styles.name}
      />
      <IconButton
        variant="link"
        icon={ArrowUp}
        label={t('inventory.categories.moveUp', {name})}
        isDisabled={isFirst}
        onPress={() => moveCategory({id, indexOffset: -1})}
      />
      <IconButton
        variant="link"
        icon={ArrowDown}
        label={t('inventory.categories.moveDown', {name})}
        isDisabled={isLast}
        onPress={() => moveCategory({id, indexOffset: 1})}
      />
      <IconButton
        variant="link"
        icon={Trash}
        label={t('inventory.categories.delete', {name})}
        onPress={() => openDialog(DeleteCategoryDialog, {category})}
      />
    </Row>
  );
}

export function CategoriesDialog({onClose}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const query = useServiceQuery('inventory', 'listCategories');
  return (
    <Dialog
      hasList
      width={560}
      title={t('inventory.categories.title')}
      subtitle={t('inventory.categories.subtitle')}
      actions={[
        {
          title: t('inventory.categories.add'),
          icon: Plus,
          variant: 'primary',
          onPress: () => openDialog(CategoryFormDialog),
        },
      ]}
      onClose={onClose}>
      <QueryList
        query={query}
        emptyState={
          <RecordEmptyState textKey="inventory.categories" icon={Layers} />
        }
        renderItem={({item, index}) => (
          <CategoryRow
            category={item}
            isFirst={index === 0}
            isLast={index === query.data.length - 1}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
  dot: {width: 16, height: 16, borderRadius: RADIUS.round},
});

import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {MenuDialog} from 'common/dialogs/MenuDialog';
import {FieldFrame} from 'common/forms';
import {Row} from 'common/Stack';
import {useErrorToast} from 'hooks/useErrorToast';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash-2';
import {useWatch} from 'react-hook-form';
import {IconPickerDialog} from './IconPickerDialog';
import {ProductImage} from './ProductImage';
import {useCategory} from './useCategory';

/** Previews the tile, and edits the form's `icon`, `photoId` and `photoUri`. */
export function ProductImageField({form}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {photoPicker} = usePlatform();
  const showError = useErrorToast();
  const product = useWatch({control: form.control});
  const category = useCategory(product.categoryId);
  const setValue = (name, value) =>
    form.setValue(name, value, {shouldDirty: true});

  function removePhoto() {
    setValue('photoId', null);
    setValue('photoUri', null);
  }

  async function chooseIcon() {
    const icon = await openDialog(IconPickerDialog, {
      selectedIcon: product.icon,
    });
    if (icon !== undefined) {
      setValue('icon', icon);
      removePhoto();
    }
  }

  async function choosePhoto() {
    const source = await openDialog(MenuDialog, {
      title: t('inventory.photo'),
      options: [
        {value: 'camera', label: t('inventory.takePhoto'), icon: Camera},
        {value: 'library', label: t('inventory.choosePhoto'), icon: Images},
        (product.photoId || product.photoUri) && {
          value: 'none',
          label: t('inventory.removePhoto'),
          icon: Trash,
        },
      ].filter(Boolean),
    });
    if (source === 'none') {
      removePhoto();
    } else if (source) {
      setValue(
        'photoUri',
        (await photoPicker.pickPhoto({source})) ?? product.photoUri,
      );
    }
  }

  return (
    <FieldFrame label={t('inventory.tileImage')}>
      <Row isWrapping>
        <ProductImage product={product} color={category?.color} size={48} />
        <Button
          title={t('inventory.icon')}
          icon={Shapes}
          onPress={chooseIcon}
        />
        <Button
          title={t('inventory.photo')}
          icon={Camera}
          onPress={() => choosePhoto().catch(showError)}
        />
      </Row>
    </FieldFrame>
  );
}

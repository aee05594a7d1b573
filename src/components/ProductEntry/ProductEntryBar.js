import {Button, IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {MenuDialog} from 'common/dialogs/MenuDialog';
import {TextField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {showToast} from 'common/toasts';
import {ProductPickerDialog} from 'components/Inventory/ProductPickerDialog';
import {ScanDialog} from 'components/Scanner/ScanDialog';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Barcode from 'lucide-react-native/icons/barcode';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useLayout} from 'theme';

/** Reports each product that is scanned (by camera or hand scanner), typed or searched for. */
export function ProductEntryBar({onProduct}) {
  const {t} = useLocalization();
  const {products} = useServices();
  const {user} = useShop();
  const {isPhone} = useLayout();
  const {openDialog} = useDialogs();
  const showError = useErrorToast();
  const [code, setCode] = useState('');

  function chooseProduct(matches) {
    const options = matches.map(product => ({
      value: product,
      label: product.name,
      description: product.sku,
    }));
    return matches.length === 1
      ? matches[0]
      : openDialog(MenuDialog, {
          title: t('productEntry.whichProduct'),
          options,
        });
  }

  function reportProduct(product) {
    if (product) {
      onProduct(product);
    }
  }

  async function enterCode(enteredCode) {
    setCode('');
    try {
      const matches = await products.findProductsByCode({
        actorId: user.id,
        code: enteredCode,
      });
      if (matches.length === 0) {
        showToast(t('productEntry.unknownCode', {code: enteredCode}), {
          isError: true,
        });
      } else {
        reportProduct(await chooseProduct(matches));
      }
    } catch (error) {
      showError(error);
    }
  }

  const actions = [
    {
      icon: ScanBarcode,
      title: t('productEntry.scan'),
      onPress: () =>
        openDialog(ScanDialog, {
          title: t('productEntry.scan'),
          onCode: enterCode,
        }),
    },
    {
      icon: Search,
      title: t('productEntry.find'),
      onPress: async () =>
        reportProduct(
          await openDialog(ProductPickerDialog, {
            title: t('productEntry.find'),
          }),
        ),
    },
  ];

  return (
    <Row>
      <Column isFlexible>
        <TextField
          isLabelHidden
          icon={Barcode}
          label={t('productEntry.code')}
          placeholder={t('productEntry.code')}
          value={code}
          onChange={setCode}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={({nativeEvent: {text}}) =>
            text.trim() && enterCode(text)
          }
        />
      </Column>
      {actions.map(({title, ...action}) =>
        isPhone ? (
          <IconButton key={title} label={title} {...action} />
        ) : (
          <Button key={title} title={title} {...action} />
        ),
      )}
    </Row>
  );
}

import {useDialogs} from 'common/dialogs/context';
import {ContactRow} from 'components/Records/ContactRow';
import {PickerDialog} from 'components/Records/PickerDialog';
import {usePagedServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {CustomerFormDialog} from './CustomerFormDialog';

function getSearchedField(search) {
  if (search.includes('@')) {
    return 'email';
  }
  return /^[\d\s+()/-]+$/.test(search) ? 'phone' : 'name';
}

/** Closes with the chosen customer, or with a new one whose form starts from the search. */
export function CustomerPickerDialog({onClose}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const [search, setSearch] = useState('');
  const query = usePagedServiceQuery('records', 'listRecords', {
    table: 'customers',
    search,
  });

  async function addCustomer() {
    const customer = await openDialog(CustomerFormDialog, {
      defaultValues: {[getSearchedField(search)]: search.trim()},
    });
    if (customer) {
      onClose(customer);
    }
  }

  return (
    <PickerDialog
      textKey="customers"
      icon={Users}
      query={query}
      search={search}
      onSearch={setSearch}
      renderItem={({item}) => (
        <ContactRow record={item} onPress={() => onClose(item)} />
      )}
      actions={[
        {
          title: t('customers.newTitle'),
          icon: UserPlus,
          variant: 'primary',
          onPress: addCustomer,
        },
      ]}
      onClose={onClose}
    />
  );
}

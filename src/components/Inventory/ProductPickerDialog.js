import {PickerDialog} from 'components/Records/PickerDialog';
import {usePagedServiceQuery} from 'hooks/useService';
import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {ProductRow} from './ProductRow';

/** Closes with the chosen product. */
export function ProductPickerDialog({title, onClose}) {
  const [search, setSearch] = useState('');
  const query = usePagedServiceQuery('products', 'searchProducts', {search});
  return (
    <PickerDialog
      title={title}
      textKey="inventory"
      icon={Package}
      query={query}
      search={search}
      onSearch={setSearch}
      renderItem={({item}) => (
        <ProductRow product={item} onPress={() => onClose(item)} />
      )}
      onClose={onClose}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Column} from '../Stack';
import {Dialog} from './Dialog';

/** Closes with the `value` of the chosen option (`{value, label, description, icon}`). */
export function MenuDialog({title, options, selectedValue, onClose}) {
  return (
    <Dialog title={title} width={420} onClose={onClose}>
      <Column style={styles.options}>
        {options.map(({value, label, description, icon}) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            leading={icon && <Icon icon={icon} />}
            trailing={
              value === selectedValue && (
                <Icon icon={Check} color="accentText" />
              )
            }
            onPress={() => onClose(value)}
          />
        ))}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({options: {marginHorizontal: -12}});

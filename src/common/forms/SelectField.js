import {Picker} from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Platform, StyleSheet, View} from 'react-native';
import {useDialogs} from '../dialogs/context';
import {MenuDialog} from '../dialogs/MenuDialog';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, useFieldStyles} from './FieldFrame';

/** The system's dropdown lies invisibly over the themed box. */
function DropdownControl({
  label,
  options,
  selectedIndex,
  isDisabled,
  onChange,
  style,
  children,
}) {
  return (
    <View style={style}>
      {children}
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        enabled={!isDisabled}
        selectedValue={String(selectedIndex)}
        onValueChange={index =>
          options[index] && onChange(options[index].value)
        }
        style={styles.picker}>
        {/* Android would treat the first option as chosen, and not report picking it. */}
        {selectedIndex === -1 && (
          <Picker.Item label="" value="-1" enabled={false} />
        )}
        {options.map((option, index) => (
          <Picker.Item
            key={String(option.value)}
            label={option.label}
            value={String(index)}
          />
        ))}
      </Picker>
    </View>
  );
}

/** The picker is an inline wheel on iOS, so there the box opens a menu. */
function MenuControl({label, options, selectedIndex, onChange, ...props}) {
  const {openDialog} = useDialogs();
  async function chooseOption() {
    const value = await openDialog(MenuDialog, {
      title: label,
      options,
      selectedValue: options[selectedIndex]?.value,
    });
    if (value !== undefined) {
      onChange(value);
    }
  }
  return (
    <Touchable
      label={label}
      aria-valuetext={options[selectedIndex]?.label}
      onPress={chooseOption}
      {...props}
    />
  );
}

const SelectControl = Platform.OS === 'ios' ? MenuControl : DropdownControl;

/** `options` are `{value, label}`; a value may be null. With `isLabelHidden` it is a toolbar control. */
export function SelectField({
  options,
  value,
  onChange,
  icon,
  isDisabled,
  ...frameProps
}) {
  const fieldStyles = useFieldStyles();
  const {label, isLabelHidden, error} = frameProps;
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <FieldFrame {...frameProps}>
      <SelectControl
        {...{label, options, selectedIndex, isDisabled, onChange}}
        style={[
          fieldStyles.box,
          isLabelHidden && fieldStyles.toolbar,
          isDisabled && fieldStyles.readOnly,
          error && fieldStyles.invalid,
        ]}>
        {icon && <Icon icon={icon} size={18} />}
        <Text
          aria-hidden
          variant={isLabelHidden ? 'label' : 'body'}
          numberOfLines={1}
          style={fieldStyles.value}>
          {options[selectedIndex]?.label}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </SelectControl>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});

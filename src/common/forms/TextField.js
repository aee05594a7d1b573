import {useLocalization} from 'localization';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {useTheme} from 'theme';
import {Icon} from '../Icon';
import {MAX_SYSTEM_FONT_SCALE, Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, useFieldStyles} from './FieldFrame';

/** `onChange` receives the text. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  style,
  icon,
  unit,
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors} = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{label, isLabelHidden, isOptional, hint, error, style}}>
      <View
        style={[
          styles.box,
          isLabelHidden && styles.toolbar,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
          disableFullscreenUI
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** `label` is shown as the placeholder. */
export function SearchField({label, value, onChange, ...props}) {
  const {t} = useLocalization();
  const clearButton = (
    <Touchable
      label={t('common.clearSearch')}
      hitSlop={14}
      onPress={() => onChange('')}>
      <Icon icon={X} color="textSecondary" size={18} />
    </Touchable>
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}

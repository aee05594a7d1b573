import {useLocalization} from 'localization';
import {CONTROL_HEIGHT, createStyles, RADIUS} from 'theme';
import {Column} from '../Stack';
import {Text} from '../Text';

/** The label above a control, and its `error` or else its `hint` below. */
export function FieldFrame({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  style,
  children,
}) {
  const {t} = useLocalization();
  return (
    <Column gap={6} style={style}>
      {!isLabelHidden && (
        <Text variant="label">
          {isOptional ? t('common.optional', {label}) : label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles(({colors, getTextStyle}) => {
  const {fontFamily, fontSize} = getTextStyle('body');
  return {
    box: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.medium,
      backgroundColor: colors.card,
    },
    toolbar: {borderColor: colors.divider},
    focused: {borderColor: colors.text},
    invalid: {borderColor: colors.danger},
    readOnly: {backgroundColor: colors.background},
    // The box shows the focus, so the input draws no outline of its own.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      padding: 0,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {minHeight: 84, paddingVertical: 12, textAlignVertical: 'top'},
    value: {flexGrow: 1, flexShrink: 1},
  };
});

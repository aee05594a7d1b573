import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: it has a role, and shows when it is pressed or disabled. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStyles, RADIUS, useLayout} from 'theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Clears the footer in which a screen shows its total. */
const WIDE_BOTTOM_OFFSET = 92;

/** `action` is `{title, onPress}`, such as Undo. */
export function showToast(message, {isError = false, action} = {}) {
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: isError || action ? 6000 : 2500,
    props: {isError, action},
  });
}

function Notice({message, isError, action}) {
  const styles = useStyles();
  function runAction() {
    Toast.hide();
    action.onPress();
  }
  return (
    <Row
      gap={12}
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, isError && styles.error]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="textInverse" />
      <Text color="textInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} hitSlop={12}>
          <Text weight="SemiBold" color="textInverse" style={styles.action}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_TYPES = {
  notice: ({text1, isVisible, props}) =>
    isVisible ? <Notice message={text1} {...props} /> : null,
};

/** In a narrow window toasts come from the top, clear of the cart bar and of Pay. */
export function ToastHost() {
  const {top, bottom} = useSafeAreaInsets();
  const {isWide} = useLayout();
  return (
    <Toast
      config={TOAST_TYPES}
      type="notice"
      position={isWide ? 'bottom' : 'top'}
      topOffset={top + 12}
      bottomOffset={bottom + WIDE_BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  notice: {
    maxWidth: 480,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.railHighlight,
  },
  error: {backgroundColor: colors.danger},
  message: {flexShrink: 1},
  action: {textDecorationLine: 'underline'},
}));

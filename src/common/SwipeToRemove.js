import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {createStyles} from 'theme';
import {Icon} from './Icon';

const ACTION_WIDTH = 96;
const ACTIVATION_DISTANCE = 10;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;
const RETURN_MS = 150;

/**
 * Calls `onRemove` when `children` are dragged to the left and released. Unlike the library's
 * Swipeable, a row at rest draws no action and needs no measuring, which takes two more renders.
 */
export function SwipeToRemove({onRemove, children}) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  function resetRow() {
    offset.setValue(0);
    setIsSwiping(false);
  }

  function releaseRow({translationX, velocityX}, isCompleted) {
    const distance = -(translationX + velocityX * FLICK_SECONDS);
    if (isCompleted && distance > ACTION_WIDTH / 2) {
      // A list recycles this component for another row.
      resetRow();
      onRemove();
    } else {
      Animated.timing(offset, {
        toValue: 0,
        duration: RETURN_MS,
        useNativeDriver: false,
      }).start(({finished}) => finished && resetRow());
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .onStart(() => setIsSwiping(true))
    .onUpdate(({translationX}) => offset.setValue(Math.min(translationX, 0)))
    .onEnd(releaseRow);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={isSwiping && styles.clipped}>
        {isSwiping && (
          <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View style={styles.action}>
              <Icon icon={Trash} color="textInverse" />
            </View>
          </View>
        )}
        <Animated.View style={isSwiping && {transform: [{translateX: offset}]}}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({colors}) => ({
  clipped: {overflow: 'hidden'},
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  action: {width: ACTION_WIDTH, alignItems: 'center'},
}));

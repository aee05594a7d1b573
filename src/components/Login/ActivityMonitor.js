import {Column} from 'common/Stack';
import {useDispatch} from 'react-redux';
import {activityDetected} from 'store/session/slice';

/** Reports each touch, and each key that bubbles up from a field, to the auto-lock. */
export function ActivityMonitor({children}) {
  const dispatch = useDispatch();

  function reportActivity() {
    dispatch(activityDetected());
    // Declines the touch, so it reaches its target.
    return false;
  }

  return (
    <Column
      isFlexible
      onStartShouldSetResponderCapture={reportActivity}
      onKeyPress={reportActivity}>
      {children}
    </Column>
  );
}

import {AppState} from 'react-native';

export const appState = {
  /** Returns the function that unsubscribes. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

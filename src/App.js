import {ErrorBoundary} from 'common/ErrorBoundary';
import {ToastHost} from 'common/toasts';
import {ActivityMonitor} from 'components/Login/ActivityMonitor';
import {ShopProvider} from 'components/Startup/ShopProvider';
import {Startup} from 'components/Startup/Startup';
import {LocalizationContext} from 'localization';
import {createLocalizer} from 'localization/createLocalizer';
import {RootNavigator} from 'navigation/RootNavigator';
import {useMemo} from 'react';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createStyles} from 'theme';

/** `platform` holds every device capability. `onReady` receives the started services and store. */
export function App({platform, onReady}) {
  const styles = useStyles();
  const startupLocalizer = useMemo(
    () => createLocalizer({language: platform.locale.getLanguage()}),
    [platform],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <LocalizationContext value={startupLocalizer}>
          <Startup platform={platform} onReady={onReady}>
            <ShopProvider>
              <KeyboardAvoidingView behavior="padding" style={styles.root}>
                <ActivityMonitor>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </ActivityMonitor>
              </KeyboardAvoidingView>
              <ToastHost />
            </ShopProvider>
          </Startup>
        </LocalizationContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

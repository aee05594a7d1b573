import {
  useNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hasPermission} from '@tillwell/core';
import {useDialogs} from 'common/dialogs/context';
import {DialogHost} from 'common/dialogs/DialogHost';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {locked} from 'store/session/slice';
import {useLayout, useTheme} from 'theme';
import {ActiveSectionContext, BottomBar, Rail} from './Rail';
import {ROUTE_DEFINITIONS, ROUTES, SECTION_ICONS} from './routes';
import {SCREENS} from './screens';

const Stack = createNativeStackNavigator();
const NO_DOCUMENT_TITLE = {enabled: false};

function MainFrame({user, onSelect}) {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {colors} = useTheme();
  const {confirmLeavingForms} = useDialogs();
  const canOpen = name =>
    hasPermission(user.role, ROUTE_DEFINITIONS[name].permission);
  const barProps = {
    user,
    onSelect,
    sections: Object.keys(SECTION_ICONS).filter(canOpen),
    onLock: async () => (await confirmLeavingForms()) && dispatch(locked()),
  };

  return (
    <SafeAreaView
      style={[
        styles.fill,
        {backgroundColor: colors.rail},
        !isPhone && styles.row,
      ]}>
      {!isPhone && <Rail {...barProps} />}
      <View role="main" style={styles.fill}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isPhone ? 'default' : 'none',
          }}>
          {Object.keys(SCREENS)
            .filter(canOpen)
            .map(name => (
              <Stack.Screen key={name} name={name} component={SCREENS[name]} />
            ))}
        </Stack.Navigator>
      </View>
      {isPhone && !isKeyboardVisible && <BottomBar {...barProps} />}
    </SafeAreaView>
  );
}

function SectionContainer({navigationRef, children}) {
  const [activeSection, setActiveSection] = useState(ROUTES.Register);
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={NO_DOCUMENT_TITLE}
      onStateChange={({routes}) =>
        setActiveSection(
          ROUTE_DEFINITIONS[(routes[1] ?? routes[0]).name].section,
        )
      }>
      <ActiveSectionContext value={activeSection}>
        {children}
      </ActiveSectionContext>
    </NavigationContainer>
  );
}

/** The signed-in app. Only the routes that the user's role may open exist. */
export function MainNavigator({user}) {
  const navigationRef = useNavigationContainerRef();

  // The Register stays at the bottom of the stack: it reopens at once, and Back leads to it.
  function openSection(section) {
    const [registerRoute] = navigationRef.getRootState().routes;
    navigationRef.reset({
      routes:
        section === ROUTES.Register
          ? [registerRoute]
          : [registerRoute, {name: section}],
    });
  }

  return (
    <SectionContainer navigationRef={navigationRef}>
      <DialogHost>
        <MainFrame user={user} onSelect={openSection} />
      </DialogHost>
    </SectionContainer>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});

import {DialogHost} from 'common/dialogs/DialogHost';
import {FirstRunScreen} from 'components/FirstRun/FirstRunScreen';
import {LoginScreen} from 'components/Login/LoginScreen';
import {useShop} from 'hooks/useShop';
import {MainNavigator} from './MainNavigator';

export function RootNavigator() {
  const {store, location, user} = useShop();
  if (user) {
    return <MainNavigator key={user.id} user={user} />;
  }
  return (
    <DialogHost>
      {store && location ? <LoginScreen /> : <FirstRunScreen />}
    </DialogHost>
  );
}

import {DialogHost} from 'common/dialogs/DialogHost';
import {FirstRunScreen} from 'components/FirstRun/FirstRunScreen';
import {LoginScreen} from 'components/Login/LoginScreen';
import {FirstSyncScreen} from 'components/Sync/FirstSyncScreen';
import {useShop} from 'hooks/useShop';
import {MainNavigator} from './MainNavigator';

function getEntryScreen({device, location}) {
  if (location) {
    return LoginScreen;
  }
  return device.mode === 'client' ? FirstSyncScreen : FirstRunScreen;
}

export function RootNavigator() {
  const shop = useShop();
  const {location, user} = shop;
  if (user && location) {
    return <MainNavigator key={user.id} user={user} />;
  }
  const EntryScreen = getEntryScreen(shop);
  return (
    <DialogHost>
      <EntryScreen />
    </DialogHost>
  );
}

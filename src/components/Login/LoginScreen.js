import {Dialog} from 'common/dialogs/Dialog';
import {Column, Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectLastUserId} from 'store/session/slice';
import {createStyles, useLayout} from 'theme';
import {PinPad} from './PinPad';
import {useLoginUsers} from './useLoginUsers';
import {UserTile} from './UserTile';
import {useSignIn} from './useSignIn';
import {Wordmark} from './Wordmark';

const KEYPAD_HEIGHT = 334;
const PHONE_KEYPAD_HEIGHT = 286;

function UserChoice({users, selectedUser, onSelect}) {
  const {t} = useLocalization();
  const {store, location} = useShop();
  const {isPhone} = useLayout();
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.userPane}
      contentContainerStyle={[styles.users, isPhone && styles.phoneUsers]}>
      <Wordmark />
      <Column gap={24} style={styles.choice}>
        <Column gap={4}>
          <Text variant="bodyLarge" color="railText">
            {`${store.name} · ${location.name}`}
          </Text>
          <Text
            variant={isPhone ? 'title' : 'display'}
            color="textInverse"
            role="heading">
            {t('login.title')}
          </Text>
        </Column>
        <Row
          gap={0}
          align="stretch"
          isWrapping
          role="radiogroup"
          aria-label={t('login.title')}
          style={styles.tiles}>
          {users.map(user => (
            <View
              key={user.id}
              style={[styles.cell, isPhone && styles.phoneCell]}>
              <UserTile
                user={user}
                isSelected={user === selectedUser}
                onPress={() => onSelect(user.id)}
              />
            </View>
          ))}
        </Row>
      </Column>
    </ScrollView>
  );
}

function LoginPanes({users, onLock}) {
  const {t} = useLocalization();
  const signIn = useSignIn();
  const {isPhone, isWide} = useLayout();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(null);
  const lastUserId = useSelector(selectLastUserId);
  const findUser = userId => users.find(({id}) => id === userId);
  // A phone shows the keypad as a sheet, and only once a tile is chosen.
  const user =
    findUser(selectedId) ?? (isPhone ? null : findUser(lastUserId) ?? users[0]);
  const greeting = user && t('login.greeting', {name: user.name.split(' ')[0]});
  const pinPad = user && (
    <PinPad
      key={user.id}
      user={user}
      keypadHeight={isPhone ? PHONE_KEYPAD_HEIGHT : KEYPAD_HEIGHT}
      onLock={onLock}
      onVerified={signIn}
    />
  );

  return (
    <>
      <SafeAreaView role="main" style={[styles.screen, isWide && styles.split]}>
        <UserChoice
          users={users}
          selectedUser={user}
          onSelect={setSelectedId}
        />
        {user && !isPhone && (
          <ScrollView
            style={styles.pinPane}
            contentContainerStyle={styles.pinContent}>
            <Column gap={2}>
              <Text variant="title" align="center" numberOfLines={2}>
                {greeting}
              </Text>
              <Text color="textSecondary" align="center">
                {t('login.enterPin')}
              </Text>
            </Column>
            {pinPad}
          </ScrollView>
        )}
      </SafeAreaView>
      {user && isPhone && (
        <Dialog
          title={greeting}
          subtitle={t('login.enterPin')}
          onClose={() => setSelectedId(null)}>
          {pinPad}
        </Dialog>
      )}
    </>
  );
}

export function LoginScreen() {
  const {query, recordLock} = useLoginUsers();
  return (
    <QueryState query={query}>
      {users => <LoginPanes users={users} onLock={recordLock} />}
    </QueryState>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.rail},
  split: {flexDirection: 'row'},
  userPane: {flexGrow: 11, flexBasis: 0},
  users: {flexGrow: 1, gap: 24, paddingHorizontal: 56, paddingVertical: 40},
  phoneUsers: {paddingHorizontal: 20, paddingVertical: 24},
  choice: {flexGrow: 1, justifyContent: 'center', paddingBottom: 32},
  tiles: {margin: -8},
  cell: {width: '33.33%', padding: 8},
  phoneCell: {width: '50%'},
  pinPane: {flexGrow: 9, flexBasis: 0, backgroundColor: colors.card},
  pinContent: {flexGrow: 1, justifyContent: 'center', gap: 24, padding: 24},
}));

import {Avatar} from 'common/Avatar';
import {Icon} from 'common/Icon';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {useLocalization} from 'localization';
import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';

const AVATAR_SIZE = 64;

export function UserTile({user, isSelected, onPress}) {
  const {t} = useLocalization();
  const styles = useStyles();
  const isLocked = user.lockSeconds > 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      {isLocked ? (
        <View style={styles.lock}>
          <Icon icon={Lock} color="railText" size={24} />
        </View>
      ) : (
        <Avatar name={user.name} size={AVATAR_SIZE} />
      )}
      <Text
        variant="subheading"
        color={isLocked ? 'railText' : 'textInverse'}
        align="center"
        numberOfLines={2}
        style={styles.name}>
        {user.name}
      </Text>
      <Text variant="caption" color="railText" align="center">
        {isLocked
          ? t('login.lockedFor', {seconds: user.lockSeconds})
          : t(`common.roles.${user.role}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 21,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.large,
    backgroundColor: colors.railRaised,
  },
  selected: {borderColor: colors.accent},
  name: {marginTop: 10, alignSelf: 'stretch'},
  lock: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.railHighlight,
  },
}));

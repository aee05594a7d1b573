import Store from 'lucide-react-native/icons/store';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Icon} from './Icon';

export function Logo() {
  return (
    <View style={useStyles().logo}>
      <Icon icon={Store} color="textInverse" size={24} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  logo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.accent,
  },
}));

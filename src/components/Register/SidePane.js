import {View} from 'react-native';
import {createStyles} from 'theme';

export const SIDE_PANE_WIDTH = 400;

/** The white column on the right of the Register and of Payment. */
export function SidePane({children}) {
  return <View style={useStyles().pane}>{children}</View>;
}

const useStyles = createStyles(({colors}) => ({
  pane: {
    width: SIDE_PANE_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
    backgroundColor: colors.card,
  },
}));

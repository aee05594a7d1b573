import {View} from 'react-native';
import {createStyles, useLayout} from 'theme';

const PANEL_WIDTH = 400;

/** Shows `children` beside a white `panel`, which lies below them in a narrow, upright window. */
export function PanelLayout({panel, children}) {
  const styles = useStyles();
  const {width, height, isWide, gutter} = useLayout();
  const isSideBySide = isWide || width > height;
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      <View style={styles.content}>{children}</View>
      <View
        style={[
          styles.panel,
          isSideBySide ? styles.sidePanel : styles.bottomPanel,
          {padding: gutter},
        ]}>
        {panel}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {flex: 1, backgroundColor: colors.background},
  row: {flexDirection: 'row'},
  content: {flex: 1},
  panel: {gap: 12, borderColor: colors.divider, backgroundColor: colors.card},
  sidePanel: {
    width: PANEL_WIDTH,
    maxWidth: '50%',
    justifyContent: 'flex-end',
    borderLeftWidth: 1,
  },
  bottomPanel: {borderTopWidth: 1},
}));

import {View} from 'react-native';
import {createStyles, useLayout} from 'theme';

const PANEL_WIDTH = 400;

/** Shows `children` beside a white `panel`, which lies below them in a narrow window. */
export function PanelLayout({panel, children}) {
  const styles = useStyles();
  const {isWide, gutter} = useLayout();
  return (
    <View style={[styles.container, isWide && styles.row]}>
      <View style={styles.content}>{children}</View>
      <View
        style={[
          styles.panel,
          isWide ? styles.sidePanel : styles.bottomPanel,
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
  sidePanel: {width: PANEL_WIDTH, borderLeftWidth: 1},
  bottomPanel: {borderTopWidth: 1},
}));

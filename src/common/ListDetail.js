import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {createStyles, useLayout} from 'theme';
import {useDialogs} from './dialogs/context';
import {EmptyListContext} from './EmptyListContext';

/**
 * Keeps a ListDetail's selection in the route's `selectedId` param. In a narrow
 * window the detail is its own stack entry, and `onBack` is for its header.
 */
export function useSelection() {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  const {isWide} = useLayout();
  const {confirmLeavingForms} = useDialogs();

  // `select` stays the same from one selection to the next, so memoized rows need not render.
  const pushedParams = isWide ? null : params;
  const select = useCallback(
    async selectedId => {
      if (!isWide) {
        navigation.push(name, {...pushedParams, selectedId});
      } else if (await confirmLeavingForms()) {
        navigation.setParams({selectedId});
      }
    },
    [confirmLeavingForms, isWide, name, navigation, pushedParams],
  );

  function clearSelection() {
    if (!isWide && navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.setParams({selectedId: null});
    }
  }

  return {
    selectedId: params?.selectedId ?? null,
    select,
    clearSelection,
    onBack: isWide ? undefined : clearSelection,
  };
}

/** Shows `list` beside `detail`, or `placeholder` while there is a row to choose. A narrow window shows one pane. */
export function ListDetail({list, detail, placeholder, listWidth = 440}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const [isListEmpty, setIsListEmpty] = useState(false);
  const hasDetail = Boolean(detail);
  return (
    <View style={styles.container}>
      {(isWide || !hasDetail) && (
        <View style={[styles.list, isWide ? {width: listWidth} : styles.pane]}>
          <EmptyListContext value={setIsListEmpty}>{list}</EmptyListContext>
        </View>
      )}
      {(isWide || hasDetail) && (
        <View style={styles.pane}>
          {detail || (!isListEmpty && placeholder)}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.background,
  },
  list: {
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  pane: {flex: 1},
}));

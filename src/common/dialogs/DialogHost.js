import {useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ConfirmDialog, DiscardDialog} from './ConfirmDialog';
import {DialogContext, OpenDialogCountContext} from './context';

function createDialogControls(setDialogs) {
  const unsavedForms = new Set();
  let nextKey = 0;

  function openDialog(Component, props) {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const key = nextKey++;
      function onClose(result) {
        setDialogs(dialogs => dialogs.filter(dialog => dialog.key !== key));
        resolve(result);
      }
      setDialogs(dialogs => [
        ...dialogs,
        {key, element: <Component {...props} onClose={onClose} />},
      ]);
    });
  }

  const confirmDiscard = async () => Boolean(await openDialog(DiscardDialog));
  return {
    openDialog,
    confirmDiscard,
    unsavedForms,
    confirm: async props => Boolean(await openDialog(ConfirmDialog, props)),
    confirmLeavingForms: async () =>
      unsavedForms.size === 0 || confirmDiscard(),
  };
}

/**
 * Renders every open dialog over `children`. Screen readers reach only the top one.
 * Without `collapsable`, toggling `aria-hidden` would remount the native views inside.
 */
export function DialogHost({children}) {
  const [dialogs, setDialogs] = useState([]);
  const controls = useMemo(() => createDialogControls(setDialogs), []);
  return (
    <DialogContext value={controls}>
      <OpenDialogCountContext value={dialogs.length}>
        <View
          style={styles.content}
          collapsable={false}
          aria-hidden={dialogs.length > 0}>
          {children}
        </View>
        {dialogs.map(({key, element}, index) => (
          <View
            key={key}
            style={StyleSheet.absoluteFill}
            collapsable={false}
            aria-hidden={index < dialogs.length - 1}>
            {element}
          </View>
        ))}
      </OpenDialogCountContext>
    </DialogContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});

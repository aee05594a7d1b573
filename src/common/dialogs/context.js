import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);
export const OpenDialogCountContext = createContext(0);

/**
 * - `openDialog(Component, props)` renders it with `onClose(result)` and resolves with that result.
 * - `confirm({title, message, confirmTitle, isDestructive})` resolves with a boolean.
 * - `confirmDiscard()` asks whether typed text may be lost.
 * - `confirmLeavingForms()` asks only if a form on the screen is unsaved.
 */
export function useDialogs() {
  return useContext(DialogContext);
}

export function useIsDialogOpen() {
  return useContext(OpenDialogCountContext) > 0;
}

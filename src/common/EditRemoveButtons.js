import {useLocalization} from 'localization';
import {Button} from './Button';
import {useDialogs} from './dialogs/context';
import {Row} from './Stack';
import {showToast} from './toasts';

/** Edit and Remove for a device setting. The async `onRemove` runs once `removalPrompt` (`{title, message}`) is confirmed. */
export function EditRemoveButtons({removalPrompt, onEdit, onRemove}) {
  const {t, formatError} = useLocalization();
  const {confirm} = useDialogs();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      ...removalPrompt,
      confirmTitle: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove().catch(error => showToast(formatError(error), {isError: true}));
    }
  }

  return (
    <Row isWrapping>
      <Button title={t('common.edit')} onPress={onEdit} />
      <Button
        title={t('common.remove')}
        variant="dangerOutline"
        onPress={confirmRemoval}
      />
    </Row>
  );
}

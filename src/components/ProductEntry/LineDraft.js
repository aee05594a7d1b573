import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Screen, ScreenHeader} from 'common/Screen';
import {LoadingState} from 'common/States';
import {useServices} from 'hooks/useServices';
import {useStoredDraft} from 'hooks/useStoredDraft';
import {useLocalization} from 'localization';

/**
 * The stored draft (`id`, `lines` and `initialFields`) of a delivery or a count.
 * `setLines` takes an updater, and `closeDraft` deletes the draft and leaves the screen.
 */
export function useLineDraft(name, initialFields) {
  const navigation = useNavigation();
  const {createId} = useServices();
  const {draft, setDraft, clearDraft, isResumed} = useStoredDraft(name, () => ({
    id: createId(),
    lines: [],
    ...initialFields,
  }));

  return {
    draft,
    isResumed,
    updateDraft: changes => setDraft(current => ({...current, ...changes})),
    setLines: getLines =>
      setDraft(current => ({...current, lines: getLines(current.lines)})),
    async closeDraft() {
      await clearDraft();
      navigation.goBack();
    },
  };
}

/** Shows `children` once `lineDraft` has loaded. Back keeps the draft, and Discard deletes it. */
export function LineDraftScreen({title, subtitle, lineDraft, children}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {confirmDiscard} = useDialogs();
  const {draft, closeDraft} = lineDraft;

  async function discardDraft() {
    if (await confirmDiscard()) {
      await closeDraft();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}>
        {draft?.lines.length > 0 && (
          <Button
            variant="link"
            title={t('common.discard')}
            onPress={discardDraft}
          />
        )}
      </ScreenHeader>
      {draft ? children : <LoadingState />}
    </Screen>
  );
}

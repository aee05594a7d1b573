import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Screen, ScreenHeader} from 'common/Screen';
import {LoadingState, QueryState} from 'common/States';
import {showToast} from 'common/toasts';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useServices} from 'hooks/useServices';
import {useStoredDraft} from 'hooks/useStoredDraft';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {CountDifferences} from './CountDifferences';
import {CountSheet, getCountedLines} from './CountSheet';

function CountReview({draft, onFinish}) {
  const {t} = useLocalization();
  const stockCount = {id: draft.id, lines: getCountedLines(draft.lines)};
  const query = useServiceQuery(
    'stockCounts',
    'previewStockCount',
    stockCount,
    {gcTime: 0},
  );
  const {
    mutate: applyStockCount,
    isPending,
    error,
  } = useServiceMutation('stockCounts', 'applyStockCount', {
    onSuccess() {
      showToast(t('stockCounts.applied'));
      onFinish();
    },
  });
  const action = {
    title: t('stockCounts.apply'),
    isLoading: isPending,
    onPress: () => applyStockCount(stockCount),
  };
  return (
    <QueryState query={query}>
      {lines => (
        <CountDifferences lines={lines} action={action} error={error} />
      )}
    </QueryState>
  );
}

export function CountStockScreen() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {createId} = useServices();
  const {confirmDiscard} = useDialogs();
  const {draft, setDraft, clearDraft} = useStoredDraft('stockCount', () => ({
    id: createId(),
    lines: [],
  }));
  const [isReviewing, setIsReviewing] = useState(false);

  async function finish() {
    await clearDraft();
    navigation.goBack();
  }

  if (isReviewing) {
    return (
      <Screen>
        <ScreenHeader
          title={t('stockCounts.differences')}
          subtitle={t('stockCounts.reviewHint')}
          onBack={() => setIsReviewing(false)}
        />
        <CountReview draft={draft} onFinish={finish} />
      </Screen>
    );
  }
  const setLines = getLines =>
    setDraft(current => ({...current, lines: getLines(current.lines)}));
  return (
    <Screen>
      <ScreenHeader
        title={t('stockCounts.countStock')}
        subtitle={t('stockCounts.sheetHint')}
        onBack={navigation.goBack}>
        {draft?.lines.length > 0 && (
          <Button
            variant="link"
            title={t('common.discard')}
            onPress={async () => (await confirmDiscard()) && finish()}
          />
        )}
      </ScreenHeader>
      {draft ? (
        <CountSheet
          lines={draft.lines}
          setLines={setLines}
          onReview={() => setIsReviewing(true)}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

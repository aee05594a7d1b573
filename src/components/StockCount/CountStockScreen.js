import {Screen, ScreenHeader} from 'common/Screen';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {showToast} from 'common/toasts';
import {LineDraftScreen, useLineDraft} from 'components/ProductEntry/LineDraft';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {CountDifferences} from './CountDifferences';
import {CountSheet, getCountedLines} from './CountSheet';

function CountReview({draft, closeDraft}) {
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
      return closeDraft();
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
        <CountDifferences
          toolbar={
            <Text color="textSecondary">{t('stockCounts.reviewHint')}</Text>
          }
          lines={lines}
          action={action}
          error={error}
        />
      )}
    </QueryState>
  );
}

export function CountStockScreen() {
  const {t} = useLocalization();
  const lineDraft = useLineDraft('stockCount');
  const [isReviewing, setIsReviewing] = useState(false);

  if (isReviewing) {
    return (
      <Screen>
        <ScreenHeader
          title={t('stockCounts.differences')}
          onBack={() => setIsReviewing(false)}
        />
        <CountReview {...lineDraft} />
      </Screen>
    );
  }
  return (
    <LineDraftScreen
      title={t('stockCounts.countStock')}
      subtitle={t('stockCounts.sheetHint')}
      lineDraft={lineDraft}>
      <CountSheet {...lineDraft} onReview={() => setIsReviewing(true)} />
    </LineDraftScreen>
  );
}

import {Banner} from 'common/Badge';
import {Button, IconButton} from 'common/Button';
import {Icon} from 'common/Icon';
import {ListRow} from 'common/ListRow';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  droppedJobsSeen,
  jobRemoved,
  queueCleared,
  retryRequested,
  selectPrinting,
} from 'store/printing/slice';

function JobList({jobs}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  return (
    <Column gap={8}>
      <Text color="textSecondary">
        {t('printers.waitingHint', {count: jobs.length})}
      </Text>
      <Row isWrapping>
        <Button
          title={t('printers.retryNow')}
          onPress={() => dispatch(retryRequested())}
        />
        <Button
          title={t('printers.cancelAll')}
          variant="dangerOutline"
          onPress={() => dispatch(queueCleared())}
        />
      </Row>
      <Column>
        {jobs.map(({id, title}) => (
          <ListRow
            key={id}
            title={title}
            leading={<Icon icon={ReceiptText} color="textSecondary" />}
            trailing={
              <IconButton
                icon={X}
                variant="link"
                label={t('printers.cancelJob', {title})}
                onPress={() => dispatch(jobRemoved(id))}
              />
            }
            style={styles.job}
          />
        ))}
      </Column>
    </Column>
  );
}

/** The printer's state and the jobs that wait for it. `testPrint` comes from useTestPrint. */
export function PrintQueue({printer, testPrint}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const {jobs, droppedCount, isOffline} = useSelector(selectPrinting);
  return (
    <>
      {isOffline && (
        <Banner
          tone="danger"
          message={t('errors.printerUnreachable', {host: printer.host})}
        />
      )}
      {!isOffline && testPrint.isSuccess && (
        <Banner tone="success" message={t('printers.testSent')} />
      )}
      {droppedCount > 0 && (
        <Banner
          tone="warning"
          message={t('printers.dropped', {count: droppedCount})}
          action={
            <IconButton
              icon={X}
              variant="link"
              label={t('printers.dismiss')}
              onPress={() => dispatch(droppedJobsSeen())}
            />
          }
        />
      )}
      {jobs.length > 0 ? (
        <JobList jobs={jobs} />
      ) : (
        <Text color="textSecondary">{t('printers.nothingWaiting')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  job: {paddingHorizontal: 0, paddingVertical: 0},
});

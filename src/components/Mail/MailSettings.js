import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {EditRemoveButtons} from 'common/EditRemoveButtons';
import {Column, Row} from 'common/Stack';
import {EmptyState, QueryState} from 'common/States';
import {Text} from 'common/Text';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import {MailAccountDialog} from './MailAccountDialog';

const SHOWN_FIELDS = ['fromAddress', 'host', 'port', 'username'];

function TestEmailCard({address}) {
  const {t, formatError} = useLocalization();
  const sendTest = useServiceMutation('mail', 'sendWithAccount');
  const message = {
    to: address,
    subject: t('mail.testSubject'),
    body: t('mail.testBody'),
  };
  return (
    <Card title={t('mail.testTitle')}>
      <Text color="textSecondary">{t('mail.testHint', {address})}</Text>
      {sendTest.isSuccess && (
        <Banner tone="success" message={t('mail.sent', {address})} />
      )}
      {sendTest.isError && (
        <Banner tone="danger" message={formatError(sendTest.error)} />
      )}
      <Row>
        <Button
          title={t('mail.sendTest')}
          icon={Send}
          isLoading={sendTest.isPending}
          onPress={() => sendTest.mutate(message)}
        />
      </Row>
    </Card>
  );
}

function AccountCard({account}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const removeAccount = useServiceMutation('mail', 'removeAccount');

  return (
    <Card title={t('mail.accountTitle')}>
      {SHOWN_FIELDS.map(name => (
        <Column key={name}>
          <Text variant="caption" color="textSecondary">
            {t(`mail.${name}`)}
          </Text>
          <Text>{account[name]}</Text>
        </Column>
      ))}
      <EditRemoveButtons
        removalPrompt={{
          title: t('mail.removeTitle'),
          message: t('mail.removeMessage'),
        }}
        onEdit={() => openDialog(MailAccountDialog, {account})}
        onRemove={removeAccount.mutateAsync}
      />
    </Card>
  );
}

function NoAccountCard() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  return (
    <Card>
      <EmptyState
        icon={Mail}
        title={t('mail.emptyTitle')}
        message={t('mail.emptyMessage')}
        action={{
          title: t('mail.addAccount'),
          onPress: () => openDialog(MailAccountDialog, {account: null}),
        }}
      />
    </Card>
  );
}

export function MailSettings() {
  const {t} = useLocalization();
  const query = useServiceQuery('mail', 'getMailSettings');
  return (
    <QueryState query={query}>
      {({account, isSentByServer}) => (
        <>
          {isSentByServer && <Banner message={t('mail.sentByServer')} />}
          {account && <AccountCard account={account} />}
          {account && <TestEmailCard address={account.fromAddress} />}
          {!account && !isSentByServer && <NoAccountCard />}
        </>
      )}
    </QueryState>
  );
}

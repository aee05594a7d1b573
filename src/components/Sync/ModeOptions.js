import {Button} from 'common/Button';
import {Card, Divider} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {JoinShopDialog} from './JoinShopDialog';
import {useSyncAction} from './useSyncAction';

/** `name` selects the texts under `sync.options`. The other props go to the button. */
function Option({name, ...buttonProps}) {
  const {t} = useLocalization();
  return (
    <>
      <Divider />
      <Row isWrapping gap={12} justify="space-between">
        <Column gap={2} style={styles.texts}>
          <Text variant="label">{t(`sync.options.${name}.title`)}</Text>
          <Text color="textSecondary">{t(`sync.options.${name}.message`)}</Text>
        </Column>
        <Button
          title={t(`sync.options.${name}.action`)}
          style={styles.button}
          {...buttonProps}
        />
      </Row>
    </>
  );
}

function ActionOption({name, service, method, isConfirmed = true, variant}) {
  const {t} = useLocalization();
  const {run, isRunning} = useSyncAction(service, method);
  const createConfirmation = () => ({
    title: t(`sync.options.${name}.question`),
    message: t(`sync.options.${name}.warning`),
    confirmTitle: t(`sync.options.${name}.action`),
    isDestructive: true,
  });
  return (
    <Option
      name={name}
      variant={variant}
      isLoading={isRunning}
      onPress={() => run({confirmation: isConfirmed && createConfirmation()})}
    />
  );
}

function JoinOption({name}) {
  const {openDialog} = useDialogs();
  return <Option name={name} onPress={() => openDialog(JoinShopDialog)} />;
}

export function StandaloneOptions() {
  const {t} = useLocalization();
  return (
    <Card title={t('sync.standaloneTitle')} gap={16}>
      <Text color="textSecondary">{t('sync.standaloneMessage')}</Text>
      <ActionOption
        name="serve"
        service="host"
        method="startServing"
        variant="primary"
        isConfirmed={false}
      />
      <JoinOption name="join" />
    </Card>
  );
}

export function ServerOptions() {
  const {t} = useLocalization();
  return (
    <Card title={t('sync.changeMode')} gap={16}>
      <ActionOption
        name="stopServing"
        service="host"
        method="stopServing"
        variant="dangerOutline"
      />
    </Card>
  );
}

export function ClientOptions() {
  const {t} = useLocalization();
  return (
    <Card title={t('sync.changeMode')} gap={16}>
      <JoinOption name="rejoin" />
      <ActionOption name="becomeHost" service="sync" method="becomeHost" />
      <ActionOption
        name="leave"
        service="sync"
        method="leaveShop"
        variant="dangerOutline"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 280},
  button: {minWidth: 180, maxWidth: '100%'},
});

import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useFileSending} from 'components/Export/useFileSending';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useLocalization} from 'localization';
import Download from 'lucide-react-native/icons/download';
import Factory from 'lucide-react-native/icons/factory';
import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {ImportDialog} from './ImportDialog';

const KIND_ICONS = {products: Package, customers: Users, suppliers: Factory};

function KindCard({kind}) {
  const {t, formatError} = useLocalization();
  const {openDialog} = useDialogs();
  const styles = useStyles();
  const opening = useProgressMutation('importing', 'chooseFile', {
    onSuccess(openedFile) {
      if (openedFile) {
        openDialog(ImportDialog, openedFile);
      }
    },
  });
  const template = useFileSending('exporting', 'saveTemplate');
  const title = t(`importing.kinds.${kind}`);

  return (
    <Card gap={16}>
      <Row gap={16} align="flex-start">
        <View style={styles.iconBox}>
          <Icon icon={KIND_ICONS[kind]} color="accentText" size={24} />
        </View>
        <Column isFlexible gap={2}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{t(`importing.hints.${kind}`)}</Text>
        </Column>
      </Row>
      {opening.error && (
        <Banner
          tone="danger"
          message={formatError(opening.error, 'fileUnreadable')}
        />
      )}
      <Row isWrapping>
        <Button
          variant={kind === 'products' ? 'primary' : 'secondary'}
          icon={FileUp}
          title={t('importing.chooseFile')}
          label={t('importing.chooseFileFor', {kind: title})}
          isLoading={opening.isPending}
          onPress={() => opening.run({kind})}
        />
        <Button
          variant="link"
          icon={Download}
          title={t('importing.saveTemplate')}
          label={t('importing.saveTemplateFor', {kind: title})}
          onPress={() => template.run({kind})}
        />
      </Row>
    </Card>
  );
}

export function ImportSettings() {
  const {t} = useLocalization();
  return (
    <>
      <Text color="textSecondary">{t('importing.intro')}</Text>
      {Object.keys(KIND_ICONS).map(kind => (
        <KindCard key={kind} kind={kind} />
      ))}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  iconBox: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.accentTint,
  },
}));

import {Card, Divider, ValueRow} from 'common/Card';
import {Logo} from 'common/Logo';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {version} from '../../../package.json';

export function AboutSettings() {
  const {t} = useLocalization();
  const {device, location} = useShop();
  return (
    <>
      <Card>
        <Row gap={16}>
          <Logo />
          <Column isFlexible>
            <Text variant="heading">{t('common.appName')}</Text>
            <Text color="textSecondary">{t('settings.tagline')}</Text>
          </Column>
        </Row>
        <Divider />
        <ValueRow label={t('settings.version')} value={version} />
        <ValueRow
          label={t('settings.registerNumber')}
          value={device.registerNumber}
        />
        <ValueRow label={t('settings.location')} value={location.name} />
      </Card>
      <Card>
        <Text color="textSecondary">{t('settings.fiscalNotice')}</Text>
        <Text color="textSecondary">{t('settings.cardNotice')}</Text>
      </Card>
    </>
  );
}

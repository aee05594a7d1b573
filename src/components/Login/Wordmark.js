import {Logo} from 'common/Logo';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';

/** The logo and the app's name, on the rail's colour. */
export function Wordmark() {
  const {t} = useLocalization();
  return (
    <Row gap={12}>
      <Logo />
      <Text variant="heading" color="textInverse">
        {t('common.appName')}
      </Text>
    </Row>
  );
}

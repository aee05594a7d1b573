import {ChipGroup} from 'common/Chips';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {RestoreDialog} from 'components/Backup/RestoreDialog';
import {Wordmark} from 'components/Login/Wordmark';
import {LANGUAGE_OPTIONS} from 'components/Settings/languageOptions';
import {JoinShopDialog} from 'components/Sync/JoinShopDialog';
import {usePreference} from 'hooks/usePreference';
import {useLocalization} from 'localization';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStyles, RADIUS, useLayout} from 'theme';
import {SetupForm} from './SetupForm';

const EXISTING_SHOP_OPTIONS = [
  {key: 'join', icon: TabletSmartphone, dialog: JoinShopDialog},
  {key: 'restore', icon: ArchiveRestore, dialog: RestoreDialog},
];

function ExistingShopOptions() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const styles = useStyles();
  return (
    <Column gap={10}>
      <Text color="railText">{t('firstRun.existingShop')}</Text>
      {EXISTING_SHOP_OPTIONS.map(({key, icon, dialog}) => (
        <Touchable
          key={key}
          onPress={() => openDialog(dialog)}
          style={styles.option}>
          <Icon icon={icon} color="textInverse" size={24} />
          <Column isFlexible>
            <Text variant="label" color="textInverse">
              {t(`firstRun.${key}`)}
            </Text>
            <Text variant="caption" color="railText">
              {t(`firstRun.${key}Hint`)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="railText" />
        </Touchable>
      ))}
    </Column>
  );
}

function Welcome({style}) {
  const {t, language} = useLocalization();
  const {isPhone} = useLayout();
  const [, setLanguage] = usePreference('language');
  const styles = useStyles();
  return (
    <Column gap={isPhone ? 20 : 32} style={style}>
      <Row justify="space-between" isWrapping>
        <Wordmark />
        <ChipGroup
          label={t('firstRun.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Row>
      <Column gap={8} style={styles.headline}>
        <Text
          variant={isPhone ? 'title' : 'display'}
          color="textInverse"
          role="heading">
          {t('firstRun.title')}
        </Text>
        <Text variant="bodyLarge" color="railText">
          {t('firstRun.message')}
        </Text>
      </Column>
      <ExistingShopOptions />
    </Column>
  );
}

export function FirstRunScreen() {
  const {isPhone, isWide} = useLayout();
  const styles = useStyles();
  const padding = isPhone ? styles.phonePadding : styles.padding;
  // One tree serves every width, so turning the device keeps what was typed.
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.split]}>
        <Welcome style={[padding, isWide && styles.welcomePane]} />
        <Column style={[padding, styles.form, isWide && styles.formPane]}>
          <SetupForm />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.rail},
  content: {flexGrow: 1},
  split: {flexDirection: 'row'},
  padding: {paddingHorizontal: 56, paddingVertical: 40},
  phonePadding: {paddingHorizontal: 20, paddingVertical: 24},
  welcomePane: {width: '45%'},
  formPane: {width: '55%'},
  headline: {flexGrow: 1, justifyContent: 'center'},
  form: {flexGrow: 1, justifyContent: 'center', backgroundColor: colors.card},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.railRaised,
  },
}));

import {Card, Divider} from 'common/Card';
import {ChoiceField} from 'common/forms';
import {useErrorToast} from 'hooks/useErrorToast';
import {usePreference} from 'hooks/usePreference';
import {useLocalization} from 'localization';
import {LANGUAGE_OPTIONS} from './languageOptions';

const AUTO_LOCK_MINUTES = [1, 2, 5, 15, 30];

export function DeviceSettings() {
  const {t, language} = useLocalization();
  const showError = useErrorToast();
  const [, setLanguage] = usePreference('language');
  const [autoLockMinutes, setAutoLockMinutes] = usePreference(
    'autoLockMinutes',
    0,
  );
  return (
    <Card gap={16}>
      <ChoiceField
        label={t('settings.language')}
        hint={t('settings.languageHint')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => setLanguage(value).catch(showError)}
      />
      <Divider />
      <ChoiceField
        label={t('settings.autoLock')}
        hint={t('settings.autoLockHint')}
        options={[
          {value: 0, label: t('settings.never')},
          ...AUTO_LOCK_MINUTES.map(count => ({
            value: count,
            label: t('settings.minutes', {count}),
          })),
        ]}
        value={autoLockMinutes}
        onChange={value => setAutoLockMinutes(value).catch(showError)}
      />
    </Card>
  );
}

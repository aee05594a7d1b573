import {FONT_FAMILIES, FONT_SCALES, RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {Card} from 'common/Card';
import {ChoiceField, FieldRow, TextField} from 'common/forms';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {SwatchField} from 'components/Records/SwatchField';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {View} from 'react-native';
import {createStyles, createTheme, RADIUS} from 'theme';
import {ACCENT_COLORS} from 'theme/accentColors';

const FONT_SIZE_NAMES = ['small', 'medium', 'large'];

function isValidColor(text) {
  return RECORD_INPUT_SCHEMAS.stores.shape.accentColor.safeParse(text).success;
}

/** Applies the colour as soon as the text is a complete code. */
function CustomColorField({value, onChange}) {
  const {t} = useLocalization();
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const draftText = draft?.baseValue === value ? draft.text : value;

  function changeText(text) {
    setDraft({text, baseValue: value});
    if (isValidColor(text)) {
      onChange(text.toUpperCase());
    }
  }

  return (
    <TextField
      label={t('settings.customColor')}
      hint={t('settings.customColorHint')}
      error={!isFocused && !isValidColor(draftText) && t('errors.invalidColor')}
      value={draftText}
      onChange={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

function FontOption({fontFamily, isSelected, onPress}) {
  const {t} = useLocalization();
  const {store} = useShop();
  const styles = useStyles();
  const {getTextStyle} = createTheme({...store, fontFamily});
  return (
    <Touchable
      role="radio"
      label={fontFamily}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.fontOption, isSelected && styles.selectedFontOption]}>
      <Text
        color={isSelected ? 'accentText' : 'text'}
        style={getTextStyle('heading')}>
        {fontFamily}
      </Text>
      <Text style={getTextStyle('body')}>{t('settings.fontSample')}</Text>
    </Touchable>
  );
}

export function AppearanceSettings() {
  const {t} = useLocalization();
  const {store} = useShop();
  const {mutate: updateStore} = useServiceMutation('shop', 'updateStore', {
    onError: useErrorToast(),
  });
  const setAccentColor = accentColor => updateStore({values: {accentColor}});
  return (
    <>
      <Card gap={16}>
        <Text color="textSecondary">{t('settings.appearanceHint')}</Text>
        <SwatchField
          label={t('settings.accentColor')}
          options={Object.entries(ACCENT_COLORS).map(([name, color]) => ({
            value: color,
            color,
            label: t(`inventory.colors.${name}`),
          }))}
          value={store.accentColor}
          onChange={setAccentColor}
        />
        <CustomColorField value={store.accentColor} onChange={setAccentColor} />
      </Card>
      <Card title={t('settings.font')} gap={16}>
        <View role="radiogroup" aria-label={t('settings.font')}>
          <FieldRow>
            {FONT_FAMILIES.map(fontFamily => (
              <FontOption
                key={fontFamily}
                fontFamily={fontFamily}
                isSelected={fontFamily === store.fontFamily}
                onPress={() => updateStore({values: {fontFamily}})}
              />
            ))}
          </FieldRow>
        </View>
        <ChoiceField
          label={t('settings.fontSize')}
          options={FONT_SCALES.map((value, index) => ({
            value,
            label: t(`settings.fontSizes.${FONT_SIZE_NAMES[index]}`),
          }))}
          value={store.fontScale}
          onChange={fontScale => updateStore({values: {fontScale}})}
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  fontOption: {
    gap: 4,
    padding: 16,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.medium,
  },
  selectedFontOption: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentTint,
  },
}));

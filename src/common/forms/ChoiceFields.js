import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import Calendar from 'lucide-react-native/icons/calendar';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {ChipGroup} from '../Chips';
import {Dialog} from '../dialogs/Dialog';
import {useDialogs} from '../dialogs/context';
import {Icon} from '../Icon';
import {Column} from '../Stack';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, useFieldStyles} from './FieldFrame';

/** One choice among a few `options` (`{value, label, icon}`), all visible. */
export function ChoiceField({options, value, onChange, ...frameProps}) {
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup
        label={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** The whole row toggles, so the target is as large as its text. */
export function SwitchField({label, hint, value, isDisabled, onChange}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.switchRow}>
      <Column isFlexible>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** `value` is `YYYY-MM-DD`. A platform has a `pickDate` dialog of its own, or an inline `Calendar`. */
export function DateField({value, onChange, ...frameProps}) {
  const {t, formatDate} = useLocalization();
  const {datePicker} = usePlatform();
  const {openDialog} = useDialogs();
  const styles = useFieldStyles();

  const dateText = value ? formatDate(value) : t('common.chooseDate');

  async function chooseDate() {
    const date = await (datePicker.pickDate?.(value) ??
      openDialog(CalendarDialog, {title: frameProps.label, value}));
    if (date) {
      onChange(date);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${frameProps.label}: ${dateText}`}
        onPress={chooseDate}
        style={[styles.box, frameProps.error && styles.invalid]}>
        <Icon icon={Calendar} color="textSecondary" size={18} />
        <Text style={styles.value}>{dateText}</Text>
      </Touchable>
    </FieldFrame>
  );
}

function CalendarDialog({title, value, onClose}) {
  const {locale} = useLocalization();
  const {datePicker} = usePlatform();
  return (
    <Dialog title={title} width={400} onClose={onClose}>
      <datePicker.Calendar
        label={title}
        value={value}
        locale={locale}
        onChange={onClose}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({colors}) => ({
  switchRow: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accentFill},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));

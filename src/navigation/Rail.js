import {Avatar} from 'common/Avatar';
import {useDialogs} from 'common/dialogs/context';
import {MenuDialog} from 'common/dialogs/MenuDialog';
import {Icon} from 'common/Icon';
import {Logo} from 'common/Logo';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {useServicePrefetch} from 'hooks/useService';
import {useLocalization} from 'localization';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import {createContext, memo, useContext} from 'react';
import {ScrollView, View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {SECTION_PREFETCHES} from './prefetches';
import {SECTION_ICONS} from './routes';

const BOTTOM_BAR_SECTION_COUNT = 3;
const LOCK_OPTION = 'lock';

/** A context, so that a change of section renders two items and not the navigator. */
export const ActiveSectionContext = createContext(null);

function NavigationItem({label, icon, isActive, style, ...pressProps}) {
  const styles = useStyles();
  const color = isActive ? 'textInverse' : 'railText';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      {...pressProps}
      style={[styles.item, isActive && styles.activeItem, style]}>
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const SectionItem = memo(function SectionTab({
  section,
  onSelect,
  ...itemProps
}) {
  const {t} = useLocalization();
  const prefetchers = useServicePrefetch();
  return (
    <NavigationItem
      label={t(`navigation.${section}`)}
      icon={SECTION_ICONS[section]}
      onPressIn={() => SECTION_PREFETCHES[section]?.(prefetchers)}
      onPress={() => onSelect(section)}
      {...itemProps}
    />
  );
});

function SectionItems({sections, onSelect, style}) {
  const activeSection = useContext(ActiveSectionContext);
  return sections.map(section => (
    <SectionItem
      key={section}
      section={section}
      isActive={section === activeSection}
      onSelect={onSelect}
      style={style}
    />
  ));
}

export function Rail({user, onLock, ...sectionProps}) {
  const {t} = useLocalization();
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.rail}>
      <Logo />
      <ScrollView
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View role="tablist" style={styles.railItems}>
          <SectionItems {...sectionProps} />
        </View>
      </ScrollView>
      <Touchable onPress={onLock} style={styles.item}>
        <Avatar name={user.name} />
        <Text variant="caption" color="railText">
          {t('navigation.lock')}
        </Text>
      </Touchable>
    </View>
  );
}

/** The rail on a phone: the first sections, and the rest under More. */
export function BottomBar({user, sections, onSelect, onLock}) {
  const activeSection = useContext(ActiveSectionContext);
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const styles = useStyles();
  const moreSections = sections.slice(BOTTOM_BAR_SECTION_COUNT);

  async function openMore() {
    const choice = await openDialog(MenuDialog, {
      title: t('navigation.more'),
      selectedValue: activeSection,
      options: [
        ...moreSections.map(section => ({
          value: section,
          label: t(`navigation.${section}`),
          icon: SECTION_ICONS[section],
        })),
        {
          value: LOCK_OPTION,
          label: t('navigation.lockOrSwitch'),
          description: user.name,
          icon: Lock,
        },
      ],
    });
    if (choice === LOCK_OPTION) {
      onLock();
    } else if (choice) {
      onSelect(choice);
    }
  }

  return (
    <View role="tablist" style={styles.bottomBar}>
      <SectionItems
        sections={sections.slice(0, BOTTOM_BAR_SECTION_COUNT)}
        onSelect={onSelect}
        style={styles.bottomItem}
      />
      <NavigationItem
        label={t('navigation.more')}
        icon={Ellipsis}
        isActive={moreSections.includes(activeSection)}
        onPress={openMore}
        style={styles.bottomItem}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  rail: {
    width: 96,
    alignItems: 'center',
    gap: 20,
    paddingTop: 16,
    paddingBottom: 8,
    backgroundColor: colors.rail,
  },
  railItems: {width: 84, gap: 6},
  item: {
    minWidth: 64,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.medium,
  },
  activeItem: {backgroundColor: colors.accentFill},
  bottomBar: {
    flexDirection: 'row',
    gap: 4,
    padding: 6,
    backgroundColor: colors.rail,
  },
  bottomItem: {flex: 1, minHeight: 52, gap: 2},
}));

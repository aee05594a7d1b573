import {groupBy} from '@tillwell/core';
import {Icon} from 'common/Icon';
import {ListDetail, useSelection} from 'common/ListDetail';
import {ListRow} from 'common/ListRow';
import {Screen, ScreenBody, ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ScrollView, StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {SECTIONS} from './sections';

const SECTION_GROUPS = [...groupBy(SECTIONS, section => section.group)];

function SectionList({selectedId, onSelect}) {
  const {t} = useLocalization();
  const {isWide} = useLayout();
  return (
    <>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}>
        {SECTION_GROUPS.map(([group, sections]) => (
          <Column key={group}>
            <Text
              variant="caption"
              weight="Medium"
              color="textSecondary"
              role="heading"
              style={styles.groupTitle}>
              {t(`settings.groups.${group}`)}
            </Text>
            {sections.map(({id, icon}) => (
              <ListRow
                key={id}
                title={t(`settings.sections.${id}`)}
                leading={
                  <Icon
                    icon={icon}
                    color={id === selectedId ? 'accentText' : 'textSecondary'}
                  />
                }
                trailing={
                  !isWide && (
                    <Icon icon={ChevronRight} color="textSecondary" size={18} />
                  )
                }
                isSelected={id === selectedId}
                onPress={() => id !== selectedId && onSelect(id)}
                style={isWide && styles.compactRow}
              />
            ))}
          </Column>
        ))}
      </ScrollView>
    </>
  );
}

function SectionPane({section: {id, Pane, hasList}, onBack}) {
  const {t} = useLocalization();
  const title = t(`settings.sections.${id}`);
  return (
    <Screen>
      {hasList ? (
        <Pane title={title} onBack={onBack} />
      ) : (
        <>
          <ScreenHeader title={title} onBack={onBack} />
          <ScreenBody>
            <Pane />
          </ScreenBody>
        </>
      )}
    </Screen>
  );
}

export function SettingsScreen() {
  const {isWide} = useLayout();
  const {selectedId, select, onBack} = useSelection();
  const section =
    SECTIONS.find(({id}) => id === selectedId) ?? (isWide ? SECTIONS[0] : null);
  return (
    <ListDetail
      listWidth={300}
      list={<SectionList selectedId={section?.id} onSelect={select} />}
      detail={
        section && (
          <SectionPane key={section.id} section={section} onBack={onBack} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: 12, paddingHorizontal: 12, paddingBottom: 12},
  groupTitle: {paddingHorizontal: 12, paddingBottom: 4},
  compactRow: {minHeight: 44},
});

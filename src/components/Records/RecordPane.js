import {useDialogs} from 'common/dialogs/context';
import {ScreenHeader} from 'common/Screen';
import {View} from 'react-native';
import {createStyles, RADIUS, useLayout} from 'theme';
import {createRecordSource, NewRecordButton, RecordList} from './RecordList';

/** A Settings pane that lists `table`. A row opens `EditDialog`, as there is no room for a detail pane. */
export function RecordPane({
  table,
  textKey,
  icon,
  title,
  RecordRow,
  EditDialog,
  onBack,
  children,
}) {
  const {openDialog} = useDialogs();
  const {gutter, isPhone} = useLayout();
  const styles = useStyles();
  const addRecord = () => openDialog(EditDialog);
  return (
    <>
      <ScreenHeader title={title} onBack={onBack}>
        <NewRecordButton textKey={textKey} onPress={addRecord} />
      </ScreenHeader>
      <View
        style={[styles.surface, {paddingTop: gutter}, !isPhone && styles.card]}>
        {children && (
          <View style={{paddingHorizontal: gutter}}>{children}</View>
        )}
        <RecordList
          textKey={textKey}
          icon={icon}
          source={createRecordSource(table)}
          onAdd={addRecord}
          renderRow={record => (
            <RecordRow
              record={record}
              onPress={() => openDialog(EditDialog, {record})}
            />
          )}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  surface: {flex: 1, gap: 20, backgroundColor: colors.card},
  card: {
    margin: 24,
    marginTop: 0,
    borderRadius: RADIUS.medium,
    overflow: 'hidden',
  },
}));

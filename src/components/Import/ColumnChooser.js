import {SelectField} from 'common/forms';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {ScrollView, StyleSheet, View} from 'react-native';
import {STORED_FIELD_HEADERS} from 'services/importing/headerNames';

/** Offers every stored field, and the other fields that `matchedColumns` holds. */
function listFields(kind, matchedColumns) {
  const storedFields = Object.keys(STORED_FIELD_HEADERS[kind]).filter(
    field => field !== 'id' && field !== 'archived',
  );
  return [...new Set([...storedFields, ...Object.keys(matchedColumns)])];
}

export function ColumnChooser({table, matchedColumns, columns, onChange}) {
  const {t} = useLocalization();
  const options = [
    {value: null, label: t('importing.noColumn')},
    ...table.headers.map((header, index) => ({
      value: index,
      label: header || t('importing.unnamedColumn', {number: index + 1}),
    })),
  ];

  function changeColumn(field, index) {
    const entries = Object.entries({...columns, [field]: index});
    onChange(Object.fromEntries(entries.filter(([, value]) => value !== null)));
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text color="textSecondary">{t('importing.columnsHint')}</Text>
      <Row isWrapping gap={12} align="flex-end">
        {listFields(table.kind, matchedColumns).map(field => (
          <View key={field} style={styles.field}>
            <SelectField
              label={t(`importing.fields.${field}`)}
              options={options}
              value={columns[field] ?? null}
              onChange={index => changeColumn(field, index)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: 24, paddingBottom: 16},
  field: {flexGrow: 1, flexBasis: 200},
});

import {Tabs} from 'common/Chips';
import {useRecords} from 'hooks/useRecords';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {SWATCHES, useLayout} from 'theme';

export function CategoryTabs({categoryId, onChange}) {
  const {t} = useLocalization();
  const {gutter} = useLayout();
  const categories = useRecords('categories');
  if (categories.length === 0) {
    return null;
  }
  return (
    <Tabs
      label={t('register.categories')}
      options={[
        {value: null, label: t('common.all')},
        ...categories.map(({id, name, color}) => ({
          value: id,
          label: name,
          dotColor: SWATCHES[color].shade,
        })),
      ]}
      value={categoryId}
      onChange={onChange}
      contentStyle={[styles.tabs, {paddingHorizontal: gutter}]}
    />
  );
}

const styles = StyleSheet.create({tabs: {paddingBottom: 16}});

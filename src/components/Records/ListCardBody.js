import {Column} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {VirtualList} from 'common/VirtualList';
import {View} from 'react-native';
import {createStyles, RADIUS, useLayout} from 'theme';

const getItemId = item => item.id;

/** Like ScreenBody, with a last card that holds the virtualized rows of a paged `query`. */
export function ListCardBody({title, query, emptyText, renderRow, children}) {
  const {gutter} = useLayout();
  const styles = useStyles();
  return (
    <VirtualList
      data={query.data}
      keyExtractor={getItemId}
      renderItem={({item}) => <View style={styles.row}>{renderRow(item)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={{paddingHorizontal: gutter, paddingBottom: gutter}}
      ListHeaderComponent={
        <Column gap={16}>
          {children}
          <View style={styles.cardTop}>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
          </View>
        </Column>
      }
      ListFooterComponent={
        <View style={styles.cardBottom}>
          <QueryState query={query}>
            {items =>
              items.length === 0 && (
                <Text color="textSecondary">{emptyText}</Text>
              )
            }
          </QueryState>
        </View>
      }
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  cardTop: {
    padding: 20,
    paddingBottom: 8,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
  row: {paddingHorizontal: 8, backgroundColor: colors.card},
  cardBottom: {
    paddingHorizontal: 20,
    paddingBottom: 16,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
}));

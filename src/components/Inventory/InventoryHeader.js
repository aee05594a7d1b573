import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {ScreenHeader} from 'common/Screen';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {DocumentActions} from 'components/Documents/DocumentActions';
import {NewRecordButton} from 'components/Records/RecordList';
import {useServices} from 'hooks/useServices';
import {usePermission, useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Factory from 'lucide-react-native/icons/factory';
import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import {ROUTES} from 'navigation/routes';
import {memo} from 'react';
import {ScrollView} from 'react-native';
import {createStyles, useLayout} from 'theme';
import {CategoriesDialog} from './CategoriesDialog';

function ToolStrip({style, contentStyle}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {openDialog} = useDialogs();
  const {isWide} = useLayout();
  const canManageSuppliers = usePermission('manageSuppliers');
  const createLink = (title, icon, route) => ({
    title,
    icon,
    onPress: () => navigation.navigate(route),
  });
  const tools = [
    {
      title: t('inventory.categories.title'),
      icon: Layers,
      onPress: () => openDialog(CategoriesDialog),
    },
    canManageSuppliers &&
      createLink(t('suppliers.title'), Factory, ROUTES.Suppliers),
    createLink(t('deliveries.title'), Truck, ROUTES.Deliveries),
    createLink(t('stockCounts.title'), ClipboardCheck, ROUTES.StockCount),
    createLink(t('labels.title'), Tag, ROUTES.Labels),
  ];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={contentStyle}>
      <Row>
        {tools.filter(Boolean).map(tool => (
          <Button
            key={tool.title}
            variant="subtle"
            {...tool}
            icon={isWide ? tool.icon : null}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

/** The title, the links to the stock tools, Print, Email and New: one bar when wide, else two. */
function Header({onAdd}) {
  const {t} = useLocalization();
  const {isWide, gutter} = useLayout();
  const {reports} = useServices();
  const {user} = useShop();
  const styles = useStyles();
  const actions = (
    <>
      <DocumentActions
        isCompact
        hasCsv={false}
        getDocument={() => reports.getInventoryDocument({actorId: user.id})}
      />
      <NewRecordButton textKey="inventory" onPress={() => onAdd()} />
    </>
  );
  return isWide ? (
    <Row gap={20} style={styles.bar}>
      <Text variant="title" role="heading">
        {t('inventory.title')}
      </Text>
      <ToolStrip />
      <Row>{actions}</Row>
    </Row>
  ) : (
    <>
      <ScreenHeader title={t('inventory.title')}>{actions}</ScreenHeader>
      <ToolStrip
        style={styles.strip}
        contentStyle={{paddingHorizontal: gutter}}
      />
    </>
  );
}

export const InventoryHeader = memo(Header);

const useStyles = createStyles(({colors}) => ({
  bar: {
    paddingHorizontal: 24,
    paddingTop: 20,
    paddingBottom: 16,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  strip: {flexGrow: 0, flexShrink: 0},
}));

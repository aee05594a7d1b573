import {Card} from 'common/Card';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';

const CONTACT_FIELDS = [
  {field: 'contact', labelKey: 'suppliers.contact', icon: User},
  {field: 'email', labelKey: 'common.email', icon: Mail},
  {field: 'phone', labelKey: 'records.phone', icon: Phone},
  {field: 'address', labelKey: 'records.address', icon: MapPin},
  {field: 'note', labelKey: 'customers.note', icon: StickyNote},
];

/** The filled contact fields of a customer or a supplier. */
export function ContactCard({record}) {
  const {t} = useLocalization();
  const fields = CONTACT_FIELDS.filter(({field}) => record[field]);
  return (
    <Card title={t('records.contactDetails')}>
      {fields.map(({field, labelKey, icon}) => (
        <Row key={field} gap={16}>
          <Icon icon={icon} color="textSecondary" />
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {t(labelKey)}
            </Text>
            <Text selectable>{record[field]}</Text>
          </Column>
        </Row>
      ))}
      {fields.length === 0 && (
        <Text color="textSecondary">{t('records.noContactDetails')}</Text>
      )}
    </Card>
  );
}

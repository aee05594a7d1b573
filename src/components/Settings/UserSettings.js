import {Avatar} from 'common/Avatar';
import {Badge} from 'common/Badge';
import {ListRow} from 'common/ListRow';
import {RecordPane} from 'components/Records/RecordPane';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Users from 'lucide-react-native/icons/users';
import {UserFormDialog} from './UserFormDialog';

function UserRow({record: {id, name, role}, onPress}) {
  const {t} = useLocalization();
  const {user} = useShop();
  return (
    <ListRow
      title={name}
      subtitle={t(`common.roles.${role}`)}
      leading={<Avatar name={name} />}
      trailing={
        id === user?.id && <Badge label={t('staff.users.you')} tone="info" />
      }
      onPress={onPress}
    />
  );
}

export function UserSettings(paneProps) {
  return (
    <RecordPane
      table="users"
      textKey="staff.users"
      icon={Users}
      RecordRow={UserRow}
      EditDialog={UserFormDialog}
      {...paneProps}
    />
  );
}

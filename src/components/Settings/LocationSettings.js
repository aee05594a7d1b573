import {Badge} from 'common/Badge';
import {SelectField} from 'common/forms';
import {Icon} from 'common/Icon';
import {ListRow} from 'common/ListRow';
import {AddressField, NameField} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {RecordPane} from 'components/Records/RecordPane';
import {useRemovalAction} from 'components/Records/useRemovalAction';
import {useRecords} from 'hooks/useRecords';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import MapPin from 'lucide-react-native/icons/map-pin';

const NEW_LOCATION = {name: '', address: ''};

function LocationFormDialog({record, onClose}) {
  const removalAction = useRemovalAction({
    table: 'locations',
    record,
    onRemoved: onClose,
    onRestored: onClose,
  });
  return (
    <RecordFormDialog
      table="locations"
      textKey="staff.locations"
      record={record}
      newValues={NEW_LOCATION}
      extraActions={[removalAction]}
      width={560}
      onClose={onClose}>
      {form => (
        <>
          <NameField form={form} autoFocus={!record} autoCapitalize="words" />
          <AddressField form={form} />
        </>
      )}
    </RecordFormDialog>
  );
}

function LocationRow({record: {id, name, address}, onPress}) {
  const {t} = useLocalization();
  const {location} = useShop();
  return (
    <ListRow
      title={name}
      subtitle={address.replace(/\s*\n\s*/g, ', ')}
      leading={<Icon icon={MapPin} color="textSecondary" />}
      trailing={
        id === location.id && (
          <Badge label={t('staff.locations.current')} tone="info" />
        )
      }
      onPress={onPress}
    />
  );
}

function DeviceLocationField() {
  const {t, formatError} = useLocalization();
  const {location} = useShop();
  const locations = useRecords('locations');
  const {mutate: chooseLocation, error} = useServiceMutation(
    'shop',
    'chooseLocation',
  );
  // Another register may have archived this one's location.
  const choices = locations.some(({id}) => id === location.id)
    ? locations
    : [location, ...locations];
  return (
    <SelectField
      label={t('staff.locations.deviceLocation')}
      hint={t('staff.locations.deviceLocationHint')}
      error={error && formatError(error)}
      options={choices.map(({id, name}) => ({value: id, label: name}))}
      value={location.id}
      onChange={locationId =>
        locationId !== location.id && chooseLocation({locationId})
      }
    />
  );
}

export function LocationSettings(paneProps) {
  return (
    <RecordPane
      table="locations"
      textKey="staff.locations"
      icon={MapPin}
      RecordRow={LocationRow}
      EditDialog={LocationFormDialog}
      {...paneProps}>
      <DeviceLocationField />
    </RecordPane>
  );
}

import {Button, IconButton} from 'common/Button';
import {Row} from 'common/Stack';
import {useLocalization} from 'localization';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';

const DESTINATION_ICONS = {save: Download, share: Share2};

/** Save and Share, which call `onSend(destination)`. With a `name` they are icons, labelled with it. */
export function SendButtons({name, isDisabled, onSend}) {
  const {t} = useLocalization();
  return (
    <Row isWrapping={!name}>
      {Object.entries(DESTINATION_ICONS).map(([destination, icon]) => {
        const title = t(`backup.destinations.${destination}`);
        const props = {icon, isDisabled, onPress: () => onSend(destination)};
        return name ? (
          <IconButton
            key={destination}
            label={`${title}: ${name}`}
            {...props}
          />
        ) : (
          <Button key={destination} title={title} {...props} />
        );
      })}
    </Row>
  );
}

import {Avatar} from 'common/Avatar';
import {ListRow} from 'common/ListRow';

/** A customer or a supplier in a list. */
export function ContactRow({record, ...rowProps}) {
  const {name, contact, email, phone} = record;
  return (
    <ListRow
      title={name}
      subtitle={[contact, email, phone].filter(Boolean).slice(0, 2).join(' · ')}
      leading={<Avatar name={name} />}
      {...rowProps}
    />
  );
}

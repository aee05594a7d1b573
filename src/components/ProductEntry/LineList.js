import {QueryList} from 'common/QueryList';
import {getLineKey} from './lines';

/** A virtualized list of `lines` that are already in memory. */
export function LineList({lines, ...props}) {
  return (
    <QueryList query={{data: lines}} keyExtractor={getLineKey} {...props} />
  );
}

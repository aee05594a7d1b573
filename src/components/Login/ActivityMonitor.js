import {Column} from 'common/Stack';

// PLACEHOLDER
export function ActivityMonitor({children}) {
  return <Column isFlexible>{children}</Column>;
}

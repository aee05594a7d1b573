import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';

/** Returns `formatTime(time, format)` for a timestamp that has no UTC offset of its own. */
export function useFormatTime() {
  const {formatMoment} = useLocalization();
  const {clock} = usePlatform();
  return (createdAt, format) =>
    formatMoment({createdAt, utcOffset: clock.getUtcOffset(createdAt)}, format);
}

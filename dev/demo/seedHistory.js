import {addDays, getLocalDate, getLocalTime, MINUTE_MS} from '@tillwell/core';
import {createDatabase} from 'database/createDatabase';
import {createServices} from 'services/createServices';
import {createEventHandlers} from './createEventHandlers';
import {createRoutineHandlers, seedOpeningStock} from './routines';
import {HISTORY_DAY_COUNT, planHistory} from './planHistory';
import {createRandom} from './random';
import {seedRecords} from './seedRecords';

const SEED = 20260314;

/** A clock in the time zone of `realClock` that stands at the local time last set. */
function createSettableClock(realClock) {
  let time;
  return {
    getTime: () => time,
    getUtcOffset: realClock.getUtcOffset,
    setLocalTime(localTime) {
      const estimate =
        localTime - realClock.getUtcOffset(localTime) * MINUTE_MS;
      time = localTime - realClock.getUtcOffset(estimate) * MINUTE_MS;
    },
  };
}

/** Fills the empty database of `platform` with the demo shop, through the real services. */
export async function seedHistory(platform) {
  const createdAt = platform.clock.getTime();
  const moment = {createdAt, utcOffset: platform.clock.getUtcOffset(createdAt)};
  const today = getLocalDate(moment);
  const clock = createSettableClock(platform.clock);
  clock.setLocalTime(Date.parse(addDays(today, -HISTORY_DAY_COUNT)));

  const services = await createServices({...platform, clock});
  const database = createDatabase(await platform.database.open());
  const random = createRandom(SEED);
  const records = await seedRecords(services, today);
  const businessDays = planHistory(random, records, {
    today,
    now: getLocalTime(moment),
  });
  await seedOpeningStock(services, records, businessDays);

  const handlers = {
    ...createEventHandlers({services, database, records, random}),
    ...createRoutineHandlers({services, records, random, businessDays}),
  };
  for (const {locationId, events} of businessDays) {
    await services.shop.chooseLocation({actorId: records.ownerId, locationId});
    for (const event of events) {
      clock.setLocalTime(event.localTime);
      await handlers[event.type](event);
    }
  }
}

import {createServices} from 'services/createServices';
import {createTestPlatform} from 'test/createTestPlatform';
import {createFakeClock} from 'test/fakes/clock';
import {DEPARTMENTS} from './catalog';
import {seedHistory} from './seedHistory';

test.each(['2026-03-14T00:05:00Z', '2026-07-01T15:00:00Z'])(
  "seeding at %s leaves the catalogue's stock, an open shift and nothing in the future",
  async timeText => {
    const platform = createTestPlatform({
      clock: createFakeClock(Date.parse(timeText)),
    });
    await seedHistory(platform);
    const services = await createServices(platform);
    const {id: actorId} = (await services.auth.listLoginUsers())[0];
    const products = await services.products.searchProducts({actorId});
    const [{lastTime}] = platform.database.selectAll(
      'SELECT MAX(createdAt) AS lastTime FROM mutations',
    );

    expect(
      Object.fromEntries(products.map(({name, stock}) => [name, stock])),
    ).toEqual(
      Object.fromEntries(
        DEPARTMENTS.flatMap(department => department.products).map(
          ([name, , , , stock]) => [name, stock],
        ),
      ),
    );
    expect(await services.shifts.getOpenShiftId()).not.toBeNull();
    expect(lastTime).toBeLessThanOrEqual(platform.clock.time);
  },
);

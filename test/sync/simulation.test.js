import {planCorrections, isStockAdjustment} from '@tillwell/core';
import {readBooks} from './books';
import {runSimulation} from './simulation';

/* SIMULATION_SEEDS sets the number of seeds, and SIMULATION_FIRST_SEED where they start. */
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 10);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);

function sumStockMoves({platform}) {
  return platform.database.selectAll(
    `SELECT productId, locationId, SUM(delta) AS quantity FROM stockMoves
    GROUP BY productId, locationId ORDER BY productId, locationId`,
  );
}

function findMissingCorrections(books) {
  return planCorrections({
    ledger: books,
    adjustments: books.stockMoves.filter(isStockAdjustment),
    now: 0,
    createId: () => 'correction',
  });
}

async function listConflictKeys({services, ownerId}) {
  const items = await services.review.listReviewItems({actorId: ownerId});
  // Whether an order lies in the future depends on the device's own clock.
  const conflicts = items.filter(item => item.kind !== 'futureOrder');
  return conflicts.map(item => item.reviewKey).sort();
}

test.each(SEEDS)(
  'all devices agree and no money is lost, seed %i',
  async seed => {
    const {devices, completedRowIds, storedRowIds} = await runSimulation(seed);
    const books = readBooks(devices[0]);
    const conflictKeys = await listConflictKeys(devices[0]);

    for (const device of devices) {
      expect(device.selectRows('syncQueue')).toEqual([]);
      expect(
        device
          .selectRows('rejectedMutations')
          .filter(row => row.status !== 403),
      ).toEqual([]);
      expect(readBooks(device)).toEqual(books);
      expect(await listConflictKeys(device)).toEqual(conflictKeys);
    }
    expect(books.stockLevels).toMatchObject(sumStockMoves(devices[0]));
    expect(findMissingCorrections(books)).toEqual([]);
    expect(storedRowIds.sort()).toEqual([...completedRowIds].sort());
    const printedNumbers = books.orders.map(order => order.printedNumber);
    expect(new Set(printedNumbers).size).toBe(printedNumbers.length);
    devices.forEach(({platform}) => platform.database.close());
  },
);

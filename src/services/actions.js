import {
  assertPermission,
  bulkMutationSchema,
  createNextVersion,
  MUTATION_TYPES,
  mutationSchema,
  parseOrThrow,
} from '@tillwell/core';
import {applyMutations} from 'database/applyMutations';
import {
  getDevice,
  getOpenShiftId,
  getStore,
} from 'database/repositories/device';
import {findRowById} from 'database/rows';

const MIN_BULK_COUNT = 100;

/** The tools to build and store the rows of one user action, all stamped with one moment. */
export async function createAction(
  {platform, createId},
  transaction,
  {type, actorId},
) {
  const device = await getDevice(transaction);
  const {deviceId, locationId, registerNumber} = device;
  const shiftId = await getOpenShiftId(transaction, registerNumber);
  const createdAt = platform.clock.getTime();
  const utcOffset = platform.clock.getUtcOffset(createdAt);

  function createEvent(fields) {
    return {
      id: createId(),
      userId: actorId,
      locationId,
      createdAt,
      utcOffset,
      ...fields,
    };
  }

  /** Stores one mutation per element of `rowSets`. */
  function saveMutations(rowSets) {
    const schema =
      rowSets.length >= MIN_BULK_COUNT ? bulkMutationSchema : mutationSchema;
    const mutations = rowSets.map(rows =>
      parseOrThrow(schema, {
        id: createId(),
        type,
        userId: actorId,
        deviceId,
        createdAt,
        rows,
      }),
    );
    return applyMutations(transaction, mutations, {
      origin: 'local',
      now: createdAt,
    });
  }

  return {
    transaction,
    device,
    store: await getStore(transaction),
    shiftId,
    createdAt,
    utcOffset,
    createId,
    createEvent,
    createDrawerEvent: fields =>
      createEvent({registerNumber, shiftId, ...fields}),
    /** Returns the next version of a record, or a new record when `previous` is null. */
    createVersion: (previous, changes) =>
      createNextVersion(previous ?? {id: createId()}, changes, {
        createdAt,
        deviceId,
      }),
    saveMutations,
    saveMutation: rows => saveMutations([rows]),
  };
}

/** `runAction({type, actorId}, task)` checks the actor's role, then runs `task(action)` in one transaction. */
export function createActionRunner(context) {
  return (request, task) =>
    context.database.write(async transaction => {
      const actor = await findRowById(transaction, 'users', request.actorId);
      assertPermission(actor, MUTATION_TYPES[request.type].permission);
      return task({
        ...(await createAction(context, transaction, request)),
        actor,
      });
    });
}

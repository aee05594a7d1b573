import {
  getMutationAmount,
  getOrderIds,
  indexById,
  MAX_LISTED_REJECTIONS,
  MUTATION_TYPES,
} from '@tillwell/core';
import {listConflicts, listOrdersAfter} from 'database/repositories/conflicts';
import {listRejections} from 'database/repositories/rejections';
import {
  listBlockedEntries,
  setApprover,
  unblockMutations,
} from 'database/repositories/syncQueue';
import {findRows} from 'database/rows';
import {CLOCK_TOLERANCE_MS} from '../clockTolerance';

const MAX_FUTURE_ORDERS = 100;

/** A manager approves what a cashier may not; the rest takes the role that the action needs. */
function getApprovalPermission(type) {
  const {permission} = MUTATION_TYPES[type];
  return ['sell', 'addCustomer'].includes(permission)
    ? 'resolveReviews'
    : permission;
}

/** Tells an approver which product, user or card the mutation is about. */
function getRecordName({rows}) {
  const record = Object.values(rows)
    .flat()
    .find(row => row.name ?? row.code);
  return record?.name ?? record?.code;
}

function describeBlockedEntry({blockCode, mutation}) {
  const {id, type, userId, createdAt} = mutation;
  return {
    kind: blockCode === 'orderWaiting' ? 'orderWaiting' : 'blocked',
    reviewKey: `mutation:${id}`,
    subjectId: id,
    recordName: getRecordName(mutation),
    orderId: getOrderIds(mutation)[0],
    permission: getApprovalPermission(type),
    amount: getMutationAmount(mutation),
    type,
    userId,
    createdAt,
  };
}

/** The kind of a 409 is its code. */
const REJECTION_KINDS = {403: 'blockedElsewhere', 422: 'rejected'};

function describeRejection({id, status, type, userId, amount, ...rejection}) {
  return {
    kind: REJECTION_KINDS[status] ?? rejection.code,
    reviewKey: `mutation:${id}`,
    subjectId: id,
    createdAt: rejection.createdAt,
    message: rejection.message,
    type,
    userId,
    amount,
  };
}

function describeConflict(conflict) {
  const isOrder = !/^(giftCard|promoCode)/.test(conflict.kind);
  return {...conflict, orderId: isOrder ? conflict.subjectId : undefined};
}

/** Every query here reads an index or a short table, whatever the length of the history. */
async function listOpenItems(executor, now) {
  const blockedItems = (
    await listBlockedEntries(executor, MAX_LISTED_REJECTIONS)
  ).map(describeBlockedEntry);
  const futureOrders = await listOrdersAfter(executor, {
    time: now + CLOCK_TOLERANCE_MS,
    limit: MAX_FUTURE_ORDERS,
  });
  const items = [
    ...(await listRejections(executor)).map(describeRejection),
    ...[...(await listConflicts(executor)), ...futureOrders].map(
      describeConflict,
    ),
  ];
  const resolutions = await findRows(
    executor,
    'reviewResolutions',
    'reviewKey',
    items.map(item => item.reviewKey),
  );
  // A mutation that is blocked here is on the host's list too, and only an approval ends it.
  const hiddenKeys = new Set(
    [...resolutions, ...blockedItems].map(item => item.reviewKey),
  );
  return [
    ...blockedItems,
    ...items
      .filter(item => !hiddenKeys.has(item.reviewKey))
      .sort((left, right) => right.createdAt - left.createdAt),
  ];
}

export function createReviewService({
  database,
  platform,
  authorize,
  runAction,
}) {
  const readOpenItems = () =>
    database.read(executor =>
      listOpenItems(executor, platform.clock.getTime()),
    );

  return {
    countReviewItems: async () => (await readOpenItems()).length,

    async listReviewItems({actorId}) {
      await authorize(actorId, 'sell');
      const items = await readOpenItems();
      const userIds = items.map(item => item.userId).filter(Boolean);
      const usersById = indexById(
        await findRows(database, 'users', 'id', userIds),
      );
      return items.map(item => ({
        ...item,
        userName: usersById.get(item.userId)?.name ?? null,
      }));
    },

    /** Closes the item on every device. It changes nothing in the books. */
    resolveReviewItem: ({actorId, reviewKey, note}) =>
      runAction({type: 'reviewResolution', actorId}, async action => {
        await action.saveMutation({
          reviewResolutions: [action.createEvent({reviewKey, note})],
        });
      }),

    /** Sends a blocked mutation with the token of `actorId`. The host checks that user's role. */
    async approveMutation({actorId, mutationId}) {
      await authorize(actorId, 'resolveReviews');
      await database.write(async transaction => {
        await setApprover(transaction, [mutationId], actorId);
        await unblockMutations(transaction);
      });
    },
  };
}

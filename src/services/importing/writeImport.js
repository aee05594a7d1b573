import {CATEGORY_COLORS, indexById} from '@tillwell/core';
import {findNamedRecords} from 'database/repositories/transfer';
import {findRows} from 'database/rows';
import {createStockSettingMoves} from '../stockSettings';
import {normalizeName} from './matchRecords';

/** The product fields that name a record of another table. */
const REFERENCES = [
  {field: 'category', table: 'categories', idField: 'categoryId'},
  {field: 'supplier', table: 'suppliers', idField: 'supplierId'},
];

/** Returns the ids of categories and suppliers, by table and normalized name. */
export async function loadReferenceIds(executor) {
  const referenceIds = {};
  for (const {table} of REFERENCES) {
    const records = await findNamedRecords(executor, table);
    referenceIds[table] = new Map(
      records.map(({id, name}) => [normalizeName(name), id]),
    );
  }
  return referenceIds;
}

function createReferencedRecord(action, {table, name, index}) {
  const color = CATEGORY_COLORS[index % CATEGORY_COLORS.length];
  return action.createVersion(
    null,
    table === 'categories' ? {name, color, sortOrder: index} : {name},
  );
}

/** Returns the rows of one product, with a category or supplier that `referenceIds` lacks. */
function createProductRows(action, previous, changes, referenceIds) {
  const product = action.createVersion(previous, changes);
  product.price ??= null;
  const rows = {products: [product]};
  for (const {field, table, idField} of REFERENCES) {
    const name = changes[field];
    const idsByName = referenceIds[table];
    if (name && !idsByName.has(normalizeName(name))) {
      const index = idsByName.size;
      rows[table] = [createReferencedRecord(action, {table, name, index})];
      idsByName.set(normalizeName(name), rows[table][0].id);
    }
    if (name) {
      product[idField] = idsByName.get(normalizeName(name));
    }
  }
  return rows;
}

async function addStockMoves(action, rowSets) {
  const countedRowSets = rowSets.filter(
    ({products}) => products[0].stock !== undefined,
  );
  const moves = await createStockSettingMoves(
    action,
    countedRowSets.map(({products: [product]}) => ({
      productId: product.id,
      countedQuantity: product.stock,
    })),
    'import',
  );
  moves.forEach((move, index) => {
    countedRowSets[index].stockMoves = move.delta === 0 ? [] : [move];
  });
}

/** Stores one mutation per element of `writes`, each on top of the record's current version. */
export async function saveWrites(action, {kind, writes, referenceIds}) {
  const recordsById = indexById(
    await findRows(
      action.transaction,
      kind,
      'id',
      writes.map(write => write.recordId).filter(Boolean),
    ),
  );
  const rowSets = writes.map(({recordId, changes}) => {
    const previous = recordsById.get(recordId) ?? null;
    return kind === 'products'
      ? createProductRows(action, previous, changes, referenceIds)
      : {[kind]: [action.createVersion(previous, changes)]};
  });
  if (kind === 'products') {
    await addStockMoves(action, rowSets);
  }
  await action.saveMutations(rowSets);
}

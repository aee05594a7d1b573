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

/**
 * Returns the categories and suppliers as `{id, name, index}`, by table and normalized name.
 * One that only `writes` name has no `id` yet, and the spelling and position of its first mention.
 */
export async function loadReferences(executor, writes) {
  const references = {};
  for (const {field, table} of REFERENCES) {
    const records = await findNamedRecords(executor, table);
    const byName = new Map(
      records.map(record => [normalizeName(record.name), record]),
    );
    for (const name of new Set(writes.map(({changes}) => changes[field]))) {
      if (name && !byName.has(normalizeName(name))) {
        byName.set(normalizeName(name), {id: null, name, index: byName.size});
      }
    }
    references[table] = byName;
  }
  return references;
}

function createReferencedRecord(action, table, {name, index}) {
  const color = CATEGORY_COLORS[index % CATEGORY_COLORS.length];
  return action.createVersion(
    null,
    table === 'categories' ? {name, color, sortOrder: index} : {name},
  );
}

/** Returns the rows of one product, with its category or supplier if that has no `id` yet. */
function createProductRows(action, previous, changes, references) {
  const product = action.createVersion(previous, changes);
  product.price ??= null;
  const rows = {products: [product]};
  for (const {field, table, idField} of REFERENCES) {
    if (changes[field]) {
      const reference = references[table].get(normalizeName(changes[field]));
      if (!reference.id) {
        rows[table] = [createReferencedRecord(action, table, reference)];
        reference.id = rows[table][0].id;
      }
      product[idField] = reference.id;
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
export async function saveWrites(action, {kind, writes, references}) {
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
      ? createProductRows(action, previous, changes, references)
      : {[kind]: [action.createVersion(previous, changes)]};
  });
  if (kind === 'products') {
    await addStockMoves(action, rowSets);
  }
  await action.saveMutations(rowSets);
}

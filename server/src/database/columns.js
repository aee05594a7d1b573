import {TABLE_SCHEMAS} from '@tillwell/core';
import {z} from 'zod';

const SQL_TYPES = {
  string: 'text',
  integer: 'bigint',
  number: 'double precision',
  boolean: 'boolean',
};

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Returns `object` with column names as keys, for Knex's `insert` and `update`. */
export function toColumnValues(object) {
  return Object.fromEntries(
    Object.entries(object).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

/** Returns the aliases with which Knex's `select` yields `fields` in camel case. */
export function toSelection(fields) {
  return Object.fromEntries(fields.map(field => [field, toSnakeCase(field)]));
}

/** Returns `{field, name, sqlType, isNullable}` for each field of a zod object. */
function describeColumns(schema) {
  const {properties} = z.toJSONSchema(schema);
  return Object.entries(properties).map(([field, property]) => {
    const types = (property.anyOf ?? [property]).flatMap(({type}) => type);
    return {
      field,
      name: toSnakeCase(field),
      sqlType: SQL_TYPES[types.find(type => type !== 'null')],
      isNullable: types.includes('null'),
    };
  });
}

function describeTable(table) {
  const columns = describeColumns(TABLE_SCHEMAS[table]);
  return {
    name: toSnakeCase(table),
    columns,
    selectList: columns.map(({name, field}) => `${name} AS "${field}"`).join(),
  };
}

/** `{name, columns, selectList}` of each synced table, by its name in the API. */
export const SYNCED_TABLES = Object.fromEntries(
  Object.keys(TABLE_SCHEMAS).map(table => [table, describeTable(table)]),
);

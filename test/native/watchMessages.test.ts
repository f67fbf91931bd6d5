import { commandBatchSchema, MAX_BATCH_SIZE, watchSnapshotSchema } from '@aydede/core/watch';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { parseSource, readAppFile } from './sourceTree';

// Both sides are reduced to one shape: a JSON type name, a Set of enum values, [element] for an
// array, or an object whose optional keys end in `?`.

const JSON_TYPES = { String: 'string', Int64: 'integer' };
const messagesTree = parseSource('targets/watch/Messages.swift');

const findNodes = (node, kind) => node.findAll({ rule: { kind } });

function getSwiftShape(typeName) {
  if (typeName.startsWith('[')) return [getSwiftShape(typeName.slice(1, -1))];
  const declaration = findNodes(messagesTree, 'class_declaration').find(
    (node) => node.field('name').text() === typeName,
  );
  if (!declaration) return JSON_TYPES[typeName] ?? typeName;

  const cases = findNodes(declaration, 'enum_entry').flatMap((entry) =>
    findNodes(entry, 'simple_identifier'),
  );
  if (cases.length > 0) return new Set(cases.map((node) => node.text()));
  return Object.fromEntries(
    findNodes(declaration, 'property_declaration').map((property) => {
      const [, name, type, optionalMark] = property.text().match(/(\w+): ([^?]+)(\??)$/);
      return [name + optionalMark, getSwiftShape(type)];
    }),
  );
}

/** A union of objects is one Swift struct, so `schemas` are the variants of one value. */
function getSchemaShape(schemas) {
  const variants = schemas.flatMap((schema) => schema.oneOf ?? schema.anyOf ?? schema);
  const [{ type, items, enum: values }] = variants;
  if (values) return new Set(variants.flatMap((variant) => variant.enum));
  if (type === 'array') return [getSchemaShape([items])];
  if (type !== 'object') return type;
  return Object.fromEntries(
    variants
      .flatMap(({ properties }) => Object.keys(properties))
      .map((name) => [
        variants.every(({ required }) => required.includes(name)) ? name : `${name}?`,
        getSchemaShape(variants.flatMap(({ properties }) => properties[name] ?? [])),
      ]),
  );
}

it.each([
  ['CommandBatch', commandBatchSchema],
  ['WatchSnapshot', watchSnapshotSchema],
])('the Swift type %s matches its schema', (typeName, schema) => {
  expect(getSwiftShape(typeName)).toEqual(getSchemaShape([z.toJSONSchema(schema)]));
});

it('the watch sends batches of the size that the phone accepts', () => {
  const [, batchSize] = readAppFile('targets/watch/WatchState.swift').match(/maxBatchSize = (\d+)/);
  expect(Number(batchSize)).toBe(MAX_BATCH_SIZE);
});

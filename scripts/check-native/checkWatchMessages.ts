import assert from 'node:assert/strict';

import type { SgNode } from '@ast-grep/napi';
import BetterSqlite from 'better-sqlite3';

import { CATALOG_SCHEMA } from '../../src/api/database/migrations/version1/catalogSchema';
import { watchQuickEntrySchema } from '../../src/utils/watch/watchQuickEntry';
import { parseSourceFile } from './parseSourceFile';

/** Each field's type in TypeScript notation. The name of an optional field ends in `?`. */
type FieldTypes = Record<string, string>;

const PHONE_MESSAGE_TYPE_NAMES = ['WatchAcknowledgement', 'WatchContext', 'WatchSymptom'];

function findDeclaration(root: SgNode, kind: string, name: string): SgNode {
  const declaration = root.find({ rule: { kind, has: { field: 'name', regex: `^${name}$` } } });
  assert.ok(declaration, `No ${kind} is named ${name}`);
  return declaration;
}

function listNodeTexts(parent: SgNode, kind: string): string[] {
  return parent.findAll({ rule: { kind } }).map(node => node.text());
}

function toTypeScriptType(swiftRoot: SgNode, swiftType: string): string {
  if (swiftType === 'String') return 'string';
  if (swiftType === 'Int') return 'number';
  if (swiftType.startsWith('[')) return `${toTypeScriptType(swiftRoot, swiftType.slice(1, -1))}[]`;
  const enumCases = listNodeTexts(findDeclaration(swiftRoot, 'class_declaration', swiftType), 'enum_entry');
  return enumCases.length > 0 ? enumCases.map(text => text.replace('case ', '')).join(' | ') : swiftType;
}

function getSwiftFields(swiftRoot: SgNode, structName: string): FieldTypes {
  const struct = findDeclaration(swiftRoot, 'class_declaration', structName);
  return Object.fromEntries(
    listNodeTexts(struct, 'property_declaration').map(text => {
      const [, name, type = '', optionalMarker] = /(\w+): ([^?]+)(\??)/.exec(text) ?? [];
      return [`${name}${optionalMarker}`, toTypeScriptType(swiftRoot, type)];
    }),
  );
}

function getInterfaceFields(typeScriptRoot: SgNode, interfaceName: string): FieldTypes {
  const declaration = findDeclaration(typeScriptRoot, 'interface_declaration', interfaceName);
  return Object.fromEntries(listNodeTexts(declaration, 'property_signature').map(text => text.split(': ')));
}

function getQuickEntrySchemaFields(): FieldTypes {
  return Object.fromEntries(
    Object.entries(watchQuickEntrySchema.entries).map(([name, schema]) =>
      schema.type === 'nullish'
        ? [`${name}?`, schema.wrapped.type]
        : [name, schema.type === 'picklist' ? schema.options.join(' | ') : schema.type],
    ),
  );
}

function checkDefaultSymptoms(swiftRoot: SgNode): void {
  const matches = [...swiftRoot.text().matchAll(/WatchSymptom\(id: "(.+)", name: "(.+)"\)/g)];
  assert.equal(matches.length, 4);
  const database = new BetterSqlite(':memory:').exec(CATALOG_SCHEMA.join(';'));
  for (const [, id, name] of matches) {
    const row = database.prepare('SELECT 1 FROM symptom WHERE id = ? AND name = ?').get(id, name);
    assert.ok(row, `No built-in symptom has the id ${id} and the name ${name}`);
  }
}

export function checkWatchMessages(): void {
  const swiftRoot = parseSourceFile('Swift', 'ios/FirnWatch/Messages.swift');
  const typeScriptRoot = parseSourceFile('TypeScript', 'src/api/platform/WatchTransport.ts');

  assert.deepEqual(getSwiftFields(swiftRoot, 'WatchQuickEntry'), getQuickEntrySchemaFields());
  for (const typeName of PHONE_MESSAGE_TYPE_NAMES) {
    assert.deepEqual(getSwiftFields(swiftRoot, typeName), getInterfaceFields(typeScriptRoot, typeName));
  }
  checkDefaultSymptoms(swiftRoot);
}

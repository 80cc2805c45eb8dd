import * as v from '../../libraries/valibot';
import { toKeyword } from '../cellText';
import { assignColumnRole, COLUMN_ROLE_LABELS, type ColumnRole, getColumnTitle } from './columnRoles';
import { resolveAmbiguousColumns } from './proposeMapping';
import { RATING_SCALE_IDS } from './ratingScales';
import type { ImportMapping } from './types';

/** The user's changes to a proposed mapping. The date order and the meaning of a blank dose are asked per file. */
export const storedMappingSchema = v.object({
  headerKeys: v.array(v.string()),
  columnRoles: v.array(v.tuple([v.string(), v.picklist(Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[])])),
  scale: v.nullable(v.picklist(RATING_SCALE_IDS)),
  hasNames: v.nullable(v.boolean()),
  steroidDrugs: v.array(v.tuple([v.string(), v.string()])),
  symptomGroups: v.array(v.tuple([v.string(), v.boolean()])),
});

export type StoredMapping = v.InferOutput<typeof storedMappingSchema>;

/** A later version of a diary can have added, removed or renamed columns. */
const MIN_SHARED_HEADER_FRACTION = 0.6;

function listHeaderKeys(headers: readonly string[]): string[] {
  return headers.map(getColumnTitle).map(toKeyword);
}

export function toStoredMapping(
  headers: readonly string[],
  proposedMapping: ImportMapping,
  mapping: ImportMapping,
): StoredMapping {
  const headerKeys = listHeaderKeys(headers);
  return {
    headerKeys,
    columnRoles: mapping.columnRoles.flatMap((role, index) =>
      role === proposedMapping.columnRoles[index] ? [] : [[headerKeys[index] ?? '', role]],
    ),
    scale: mapping.scale === proposedMapping.scale ? null : mapping.scale,
    hasNames: mapping.ambiguousColumns?.hasNames ?? null,
    steroidDrugs: [...mapping.steroidDrugs],
    symptomGroups: [...mapping.symptomGroups],
  };
}

function hasChanges({ columnRoles, scale, hasNames, steroidDrugs, symptomGroups }: StoredMapping): boolean {
  return columnRoles.length + steroidDrugs.length + symptomGroups.length > 0 || scale !== null || hasNames !== null;
}

/** Applies the one of `storedMappings`, which are newest first, whose headers are most like `headers`. */
export function applyStoredMapping(
  headers: readonly string[],
  proposedMapping: ImportMapping,
  storedMappings: readonly StoredMapping[],
): ImportMapping {
  const indexesByKey = new Map(listHeaderKeys(headers).map((key, index) => [key, index]));
  const getSimilarity = ({ headerKeys }: StoredMapping): number =>
    headerKeys.filter(key => indexesByKey.has(key)).length / Math.max(headerKeys.length, headers.length);
  const bestSimilarity = Math.max(MIN_SHARED_HEADER_FRACTION, ...storedMappings.map(getSimilarity));
  const stored = storedMappings.find(candidate => getSimilarity(candidate) === bestSimilarity);
  if (!stored || !hasChanges(stored)) return proposedMapping;

  const mapping =
    stored.hasNames === null ? proposedMapping : resolveAmbiguousColumns(proposedMapping, stored.hasNames);
  return {
    ...mapping,
    columnRoles: stored.columnRoles.reduce((roles, [key, role]) => {
      const index = indexesByKey.get(key);
      return index === undefined ? roles : assignColumnRole(roles, index, role);
    }, mapping.columnRoles),
    scale: stored.scale ?? mapping.scale,
    steroidDrugs: new Map(stored.steroidDrugs),
    symptomGroups: new Map(stored.symptomGroups),
  };
}

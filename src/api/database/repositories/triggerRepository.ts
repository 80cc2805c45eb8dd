import type { Trigger } from '../../../utils/entry/types';
import { createCatalogRepository, fromCatalogRow, toCatalogRow, type CatalogRow } from '../catalogRepository';

export const triggerRepository = createCatalogRepository<Trigger, CatalogRow>({
  table: 'symptom_trigger',
  toRow: toCatalogRow,
  fromRow: fromCatalogRow,
});

import type { Trigger } from '../../../utils/logging/entry/types';
import { createCatalogRepository, fromCatalogRow, toCatalogRow, type CatalogRow } from '../../database/catalogRepository';

export const triggerRepository = createCatalogRepository<Trigger, CatalogRow>({
  table: 'symptom_trigger',
  toRow: toCatalogRow,
  fromRow: fromCatalogRow,
});

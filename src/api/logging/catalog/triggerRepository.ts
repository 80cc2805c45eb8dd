import type { Trigger } from '../../../utils/logging/entry/types';
import {
  type CatalogRow,
  createCatalogRepository,
  fromCatalogRow,
  toCatalogRow,
} from '../../database/catalogRepository';

export const triggerRepository = createCatalogRepository<Trigger, CatalogRow>({
  table: 'symptom_trigger',
  toRow: toCatalogRow,
  fromRow: fromCatalogRow,
});

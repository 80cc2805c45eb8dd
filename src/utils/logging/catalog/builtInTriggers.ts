import type { BuiltInItems } from '../../record/builtInItems';

export const BUILT_IN_TRIGGERS: BuiltInItems = {
  exertion: { name: 'Exertion', synonyms: ['exercise', 'physical activity', 'overexertion'] },
  stress: { name: 'Stress' },
  'poor-sleep': { name: 'Poor sleep', synonyms: ['bad sleep', 'lack of sleep'] },
  infection: { name: 'Infection', keywords: 'virus, flu' },
  'cold-air': { name: 'Cold air', synonyms: ['cold weather'] },
  heat: { name: 'Heat', synonyms: ['hot weather'] },
  sun: { name: 'Sun', synonyms: ['sunlight', 'sunshine', 'sun exposure'] },
  'dust-or-smoke': { name: 'Dust or smoke', synonyms: ['dust', 'smoke'], keywords: 'fumes, pollution' },
  'missed-dose': { name: 'Missed dose', synonyms: ['forgotten dose', 'missed medication'] },
};

export const COUGH_CHARACTERS = {
  dry: { label: 'Dry', description: 'No mucus comes up' },
  productive: { label: 'Productive', description: 'Brings up mucus' },
  paroxysmal: { label: 'Paroxysmal', description: 'Comes in fits' },
} as const;

export type CoughCharacter = keyof typeof COUGH_CHARACTERS;

export const LESION_TYPES = {
  'erythema-nodosum': { label: 'Erythema nodosum', description: 'Tender lumps, usually on the shins' },
  'lupus-pernio': { label: 'Lupus pernio', description: 'Firm, discoloured swelling of the nose, cheeks or ears' },
  papules: { label: 'Papules', description: 'Small bumps' },
  plaques: { label: 'Plaques', description: 'Larger, raised patches' },
  'subcutaneous-nodules': { label: 'Subcutaneous nodules', description: 'Lumps beneath the skin' },
  'scar-infiltration': { label: 'Scar infiltration', description: 'Thickening of an old scar or tattoo' },
} as const;

export type LesionType = keyof typeof LESION_TYPES;

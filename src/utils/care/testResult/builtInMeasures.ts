import type { BuiltInItems } from '../../record/builtInItems';

export const BUILT_IN_MEASURES: BuiltInItems = {
  fvc: { name: 'FVC', synonyms: ['forced vital capacity'], keywords: 'spirometry, lung function, PFT' },
  fev1: { name: 'FEV1', synonyms: ['forced expiratory volume'], keywords: 'spirometry, lung function, PFT' },
  dlco: { name: 'DLCO', synonyms: ['TLCO', 'diffusing capacity', 'transfer factor'], keywords: 'lung function, PFT' },
  ace: { name: 'ACE', synonyms: ['angiotensin-converting enzyme'] },
  'soluble-il-2-receptor': { name: 'Soluble IL-2 receptor', synonyms: ['sIL-2R'], keywords: 'interleukin' },
  calcium: { name: 'Calcium' },
  weight: { name: 'Weight', synonyms: ['body weight'] },
  '6-minute-walk-distance': { name: '6-minute walk distance', synonyms: ['6MWD', '6MWT', 'six-minute walk'] },
  'oxygen-saturation': { name: 'Oxygen saturation', synonyms: ['SpO2', 'O2 saturation'], keywords: 'pulse oximeter' },
  temperature: { name: 'Temperature', synonyms: ['body temperature', 'temp'], keywords: 'fever' },
  'systolic-pressure': { name: 'Systolic pressure', synonyms: ['systolic', 'systolic blood pressure'], keywords: 'BP' },
  'diastolic-pressure': {
    name: 'Diastolic pressure',
    synonyms: ['diastolic', 'diastolic blood pressure'],
    keywords: 'BP',
  },
  'eye-pressure': { name: 'Eye pressure', synonyms: ['intraocular pressure', 'IOP'] },
  alt: { name: 'ALT', synonyms: ['alanine aminotransferase', 'ALAT', 'SGPT'], keywords: 'liver' },
  creatinine: { name: 'Creatinine', keywords: 'kidney' },
  'white-cell-count': { name: 'White cell count', synonyms: ['white blood cell count', 'WBC', 'WCC', 'leukocytes'] },
  glucose: { name: 'Glucose', synonyms: ['blood glucose', 'blood sugar'] },
  'ejection-fraction': { name: 'Ejection fraction', synonyms: ['EF', 'LVEF'], keywords: 'heart, echo' },
};

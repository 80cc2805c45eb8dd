import type { BuiltInItems } from '../../record/builtInItems';

/** In the order of the form: breathing tests, blood tests, and then other measurements. */
export const BUILT_IN_MEASURES: BuiltInItems = {
  fvc: { name: 'FVC', synonyms: ['forced vital capacity'], keywords: 'spirometry, lung function, PFT' },
  fev1: { name: 'FEV1', synonyms: ['forced expiratory volume'], keywords: 'spirometry, lung function, PFT' },
  dlco: { name: 'DLCO', synonyms: ['TLCO', 'diffusing capacity', 'transfer factor'], keywords: 'lung function, PFT' },
  'oxygen-saturation': { name: 'Oxygen saturation', synonyms: ['SpO2', 'O2 saturation'], keywords: 'pulse oximeter' },
  '6-minute-walk-distance': { name: '6-minute walk distance', synonyms: ['6MWD', '6MWT', 'six-minute walk'] },
  ace: { name: 'ACE', synonyms: ['angiotensin-converting enzyme'] },
  'soluble-il-2-receptor': { name: 'Soluble IL-2 receptor', synonyms: ['sIL-2R'], keywords: 'interleukin' },
  calcium: { name: 'Calcium' },
  alt: { name: 'ALT', synonyms: ['alanine aminotransferase', 'ALAT', 'SGPT'], keywords: 'liver' },
  creatinine: { name: 'Creatinine', keywords: 'kidney' },
  glucose: { name: 'Glucose', synonyms: ['blood glucose', 'blood sugar'] },
  'white-cell-count': { name: 'White cell count', synonyms: ['white blood cell count', 'WBC', 'WCC', 'leukocytes'] },
  weight: { name: 'Weight', synonyms: ['body weight'] },
  'systolic-pressure': { name: 'Systolic pressure', synonyms: ['systolic', 'systolic blood pressure'], keywords: 'BP' },
  'diastolic-pressure': {
    name: 'Diastolic pressure',
    synonyms: ['diastolic', 'diastolic blood pressure'],
    keywords: 'BP',
  },
  'ejection-fraction': { name: 'Ejection fraction', synonyms: ['EF', 'LVEF'], keywords: 'heart, echo' },
  'eye-pressure': { name: 'Eye pressure', synonyms: ['intraocular pressure', 'IOP'] },
  temperature: { name: 'Temperature', synonyms: ['body temperature', 'temp'], keywords: 'fever' },
};

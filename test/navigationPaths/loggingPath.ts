import { activate, enterText, press, visitDialog, visitForm } from './steps';

export const LOGGING_PATH = [
  activate('tab', 'Today', 'today'),
  press('Log symptom'),
  press('Save', 'entry form with errors'),
  press('All symptoms', 'all symptoms'),
  press('Add custom symptom', 'custom symptom'),
  enterText('Name', 'Zygomatic tingling'),
  press('Add symptom'),
  press(/change date and time/),
  activate('checkbox', 'Lungs'),
  activate('checkbox', 'Skin'),
  activate('radio', 'Grade 3'),
  enterText('Notes', 'Quokka-shaped patch'),
  ...visitDialog('New trigger', 'new trigger'),
  ...visitDialog('Add photo', 'camera'),
  press('Cancel', 'discard question'),
  press('Keep editing', 'entry form'),
  press('Save', 'toast'),
  ...visitForm(/^Log again: Zygomatic/, 'log again'),
  ...visitForm('FSS check-in', 'FSS check-in'),
];

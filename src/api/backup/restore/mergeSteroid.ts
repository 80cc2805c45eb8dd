import { createSideOptions, describeCarriedDose } from '../../../utils/backup/describeTreatment';
import { toRecordTime } from '../../../utils/date/recordTime';
import { createDose } from '../../../utils/treatment/dose/createDose';
import { getCarriedRegimen, isSameRegimen } from '../../../utils/treatment/dose/regimen';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import { doseRepository } from '../../treatment/dose/doseRepository';
import { loadLatestDose, loadSteroidState, type SteroidState, type SteroidStates } from './loadSteroidState';
import { askQuestion, type Merge, setStatus } from './Merge';
import { mergeCoursePlans } from './mergeCoursePlans';
import { removeDeletionOffer } from './mergeDeletions';

/** Makes the dose that the user picks the latest one: by the backup's own deletions, or else by recording it today. */
async function mergeCurrentDose(merge: Merge, { phone, backup }: SteroidStates): Promise<void> {
  const { transaction, archiveReader, dateFormatter, now, today } = merge;
  if (!phone.dose || !backup.dose) return;
  const regimens = { phone: getCarriedRegimen(phone.dose, today), backup: getCarriedRegimen(backup.dose, today) };
  if (isSameRegimen(regimens.phone, regimens.backup)) return;
  const describeDose = (dose: SteroidDose): string[] => [
    describeCarriedDose(getCarriedRegimen(dose, today)),
    `Recorded ${dateFormatter.formatMediumDate(dose.time.localDate)}`,
  ];
  const options = createSideOptions({ phone: describeDose(phone.dose), backup: describeDose(backup.dose) });
  const isBackupPicked =
    askQuestion(merge, { id: 'steroid-dose', title: 'Which steroid dose do you take now?', options }) === 'backup';
  const regimen = isBackupPicked ? regimens.backup : regimens.phone;

  let dose = await loadLatestDose(transaction, merge);
  while (isBackupPicked && dose && (await archiveReader.queryRow('SELECT 1 FROM tombstone WHERE id = ?', [dose.id]))) {
    await doseRepository.deleteById(transaction, dose.id, now);
    await setStatus(transaction, 'steroid_dose', dose.id, 'removed');
    removeDeletionOffer(merge, dose.id);
    merge.omissions.push(
      `The dose record “${describeCarriedDose(dose)}” of ${dateFormatter.formatMediumDate(dose.time.localDate)} is deleted, as in the backup.`,
    );
    dose = await loadLatestDose(transaction, merge);
  }
  if (dose && isSameRegimen(getCarriedRegimen(dose, today), regimen)) return;
  const pickedDose = createDose(regimen, toRecordTime(Math.max(now, (dose?.time.instant ?? 0) + 1), transaction.clock));
  await doseRepository.saveRecord(transaction, pickedDose, now);
  await setStatus(transaction, 'steroid_dose', pickedDose.id, 'added');
  merge.omissions.push('The steroid dose that you chose is recorded for today, in place of the other one.');
}

/** Settles the plan and the dose from today on. Call it after the records are copied, with the `phone` of before. */
export async function mergeSteroid(merge: Merge, phone: SteroidState): Promise<void> {
  const states = { phone, backup: await loadSteroidState(merge.archiveReader, merge) };
  await mergeCoursePlans(merge, states);
  await mergeCurrentDose(merge, states);
}

import type { MedicalSummary } from '../../../utils/care/summary/types';
import { MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import { getLocalDate, getToday } from '../../../utils/date/recordTime';
import { listRecordedDays } from '../../../utils/treatment/dose/effectiveDoses';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, OLDEST_FIRST } from '../../database/timeColumns';
import type { JournalContext } from '../../JournalContext';
import { doseRepository, listDoses } from '../../treatment/dose/doseRepository';
import { listMedications } from '../../treatment/medication/medicationRepository';
import { listStartedEvents } from '../event/eventRepository';
import { getProfileEditedAt, loadProfile } from '../profile/profileRepository';
import { listRecentResults } from '../testResult/testResultRepository';
import { loadTakingNow } from './loadTakingNow';

/** One day can have several results of a test, such as the pressure of each eye. */
const MAX_RESULTS_PER_DAY = 3;

async function getSingleDayDose(executor: SqlExecutor, startDate = MIN_LOCAL_DATE): Promise<SteroidDose | null> {
  const doses = await listDoses(
    executor,
    'local_date IN (SELECT local_date FROM steroid_dose WHERE local_date >= ? AND is_single_day AND dose_mg > 0)',
    [startDate],
  );
  const effectiveDoses = listRecordedDays(doses).map(day => day.lastDose);
  return effectiveDoses.filter(dose => dose.isSingleDay && dose.doseMg > 0).at(-1) ?? null;
}

export async function loadMedicalSummary({ database, clock, settingsStore }: JournalContext): Promise<MedicalSummary> {
  const { doseUnit } = await settingsStore.loadSettings();
  const today = getToday(clock);
  return database.runExclusive(async executor => {
    const editedAt = await getProfileEditedAt(executor);
    const takingNow = await loadTakingNow(executor, today);
    const [firstDose] = await doseRepository.selectRecords(
      executor,
      `WHERE (dose_mg > 0 OR alternate_dose_mg > 0) AND ${excludeFutureDated(executor)} ORDER BY ${OLDEST_FIRST} LIMIT 1`,
    );
    return {
      today,
      doseUnit,
      profile: await loadProfile(executor),
      profileEditedDate: editedAt === null ? null : getLocalDate(editedAt, clock),
      takingNow,
      singleDayDose: await getSingleDayDose(executor, takingNow.steroid?.lastConfirmedDate),
      firstSteroidDate: firstDose?.time.localDate ?? null,
      medications: await listMedications(executor),
      events: await listStartedEvents(executor),
      testResults: await listRecentResults(executor, MAX_RESULTS_PER_DAY),
    };
  });
}

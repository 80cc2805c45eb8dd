import {
  countRecordsByPeriod,
  countTakenDoses,
  getLastTakenDate,
  type RecordCounts,
} from '../../api/treatment/medication/intakeQueries';
import { addIntake, updateIntake } from '../../api/treatment/medication/intakeRepository';
import {
  type IntakeFormData,
  type IntakeFormRequest,
  loadIntakeForm,
  loadLogForDate,
  type LogForDateRequest,
} from '../../api/treatment/medication/loadIntakeForm';
import { loadCurrentLogs } from '../../api/treatment/medication/loadMedicationLogs';
import { saveMedication } from '../../api/treatment/medication/medicationRepository';
import { deletePeriod, stopMedication } from '../../api/treatment/medication/updateMedication';
import { type DrugLists, loadDrugLists } from '../../api/treatment/overview/loadDrugLists';
import { MAX_LOCAL_DATE } from '../../utils/date/localDate';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { MedicationLog } from '../../utils/treatment/medication/types';
import { defineQuery, defineTransaction, journalApi, type Operation } from '../journalApi';

const medicationApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listCurrentLogs: build.query<MedicationLog[], LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => loadCurrentLogs(executor, today))),
    ),
    getDrugLists: build.query<DrugLists, LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => loadDrugLists(executor, today))),
    ),
    getLastTakenDate: build.query<LocalDate | null, string>(
      defineQuery(({ database }, medicationId) => getLastTakenDate(database, medicationId, MAX_LOCAL_DATE)),
    ),
    countRecordsByPeriod: build.query<RecordCounts[], string>(
      defineQuery(({ database }, medicationId) => countRecordsByPeriod(database, medicationId)),
    ),
    countTakenDoses: build.query<number, { medicationId: string; range: DateRange }>(
      defineQuery(({ database }, { medicationId, range }) => countTakenDoses(database, medicationId, range)),
    ),
    getLogForDate: build.query<MedicationLog, LogForDateRequest>(
      defineQuery(({ database }, request) => loadLogForDate(database, request)),
    ),
  }),
});

export const {
  useListCurrentLogsQuery,
  useGetDrugListsQuery,
  useGetLastTakenDateQuery,
  useCountRecordsByPeriodQuery,
  useCountTakenDosesQuery,
  useGetLogForDateQuery,
  useLazyGetLogForDateQuery,
} = medicationApi;

export const loadIntakeFormData: Operation<IntakeFormRequest, IntakeFormData> = ({ database }, request) =>
  database.runExclusive(executor => loadIntakeForm(executor, request));

export const saveMedicationMutation = defineTransaction(saveMedication);
export const stopMedicationMutation = defineTransaction(stopMedication);
export const deletePeriodMutation = defineTransaction(deletePeriod);
export const addIntakeMutation = defineTransaction(addIntake);
export const updateIntakeMutation = defineTransaction(updateIntake);

import { countSeriesIntakes, intakeRepository } from '../../api/treatment/medication/intakeRepository';
import { listMedicationSeries } from '../../api/treatment/medication/listMedicationSeries';
import {
  type IntakeFormData,
  type IntakeFormRequest,
  loadIntakeForm,
} from '../../api/treatment/medication/loadIntakeForm';
import {
  deleteMedicationRow,
  deleteMedicationSeries,
  type MedicationStop,
  saveMedication,
  stopMedication,
} from '../../api/treatment/medication/updateMedication';
import { getToday } from '../../utils/date/recordTime';
import type { LocalDate } from '../../utils/date/types';
import type {
  IntakeCounts,
  Medication,
  MedicationIntake,
  MedicationSeries,
} from '../../utils/treatment/medication/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const medicationApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listMedicationSeries: build.query<MedicationSeries[], LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => listMedicationSeries(executor, today))),
    ),
    countSeriesIntakes: build.query<IntakeCounts[], string>(
      defineQuery(({ database }, seriesId) => countSeriesIntakes(database, seriesId)),
    ),
    getIntakeForm: build.query<IntakeFormData, IntakeFormRequest>(
      defineQuery(({ database, clock }, request) =>
        database.runExclusive(executor => loadIntakeForm(executor, request, getToday(clock))),
      ),
    ),
    saveMedication: build.mutation<void, Medication>(defineTransaction(saveMedication)),
    stopMedication: build.mutation<void, MedicationStop>(defineTransaction(stopMedication)),
    deleteMedicationRow: build.mutation<void, Medication>(defineTransaction(deleteMedicationRow)),
    deleteMedicationSeries: build.mutation<void, string>(defineTransaction(deleteMedicationSeries)),
    saveIntake: build.mutation<void, MedicationIntake>(defineTransaction(intakeRepository.saveRecord)),
  }),
});

export const {
  useListMedicationSeriesQuery,
  useCountSeriesIntakesQuery,
  useGetIntakeFormQuery,
  useSaveMedicationMutation,
  useStopMedicationMutation,
  useDeleteMedicationRowMutation,
  useDeleteMedicationSeriesMutation,
  useSaveIntakeMutation,
} = medicationApi;

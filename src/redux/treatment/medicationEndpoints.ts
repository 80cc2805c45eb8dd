import { countSeriesIntakes, intakeRepository } from '../../api/treatment/medication/intakeRepository';
import { listMedicationSeries } from '../../api/treatment/medication/listMedicationSeries';
import { loadIntakeForm, type IntakeFormData, type IntakeFormRequest } from '../../api/treatment/medication/loadIntakeForm';
import {
  deleteMedicationRow,
  deleteMedicationSeries,
  saveMedication,
  stopMedication,
  type MedicationStop,
} from '../../api/treatment/medication/updateMedication';
import { getToday } from '../../utils/date/recordTime';
import type { LocalDate } from '../../utils/date/types';
import type { IntakeCounts, Medication, MedicationIntake, MedicationSeries } from '../../utils/treatment/medication/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

/** A change to a medication's rows can reassign or delete its intakes. */
const SERIES_TAGS = ['Medication', 'Intake'] as const;

const medicationApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listMedicationSeries: build.query<MedicationSeries[], LocalDate>({
      queryFn: createQueryFn(({ database }, today) =>
        database.runExclusive(executor => listMedicationSeries(executor, today)),
      ),
      providesTags: SERIES_TAGS,
    }),
    countSeriesIntakes: build.query<IntakeCounts[], string>({
      queryFn: createQueryFn(({ database }, seriesId) => countSeriesIntakes(database, seriesId)),
      providesTags: SERIES_TAGS,
    }),
    getIntakeForm: build.query<IntakeFormData, IntakeFormRequest>({
      queryFn: createQueryFn(({ database, clock }, request) =>
        database.runExclusive(executor => loadIntakeForm(executor, request, getToday(clock))),
      ),
      providesTags: SERIES_TAGS,
    }),
    saveMedication: build.mutation<void, Medication>({
      queryFn: createTransactionFn(saveMedication),
      invalidatesTags: SERIES_TAGS,
    }),
    stopMedication: build.mutation<void, MedicationStop>({
      queryFn: createTransactionFn(stopMedication),
      invalidatesTags: SERIES_TAGS,
    }),
    deleteMedicationRow: build.mutation<void, Medication>({
      queryFn: createTransactionFn(deleteMedicationRow),
      invalidatesTags: SERIES_TAGS,
    }),
    deleteMedicationSeries: build.mutation<void, string>({
      queryFn: createTransactionFn(deleteMedicationSeries),
      invalidatesTags: SERIES_TAGS,
    }),
    saveIntake: build.mutation<void, MedicationIntake>({
      queryFn: createTransactionFn(intakeRepository.saveRecord),
      invalidatesTags: ['Intake'],
    }),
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

import { type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';

import { Button } from '../../../component/form/Button';
import { useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useAppDispatch } from '../../../redux/hooks';
import { saveDoseChangesMutation, useGetSteroidSummaryQuery } from '../../../redux/treatment/doseEndpoints';
import { addDays, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { DateRange } from '../../../utils/date/types';
import { DEFAULT_STEROID_DRUG } from '../../../utils/treatment/dose/steroidDrugs';
import type { RegimenPeriod } from '../../../utils/treatment/dose/types';
import { addEarlierDoses } from '../../../utils/treatment/doseReview/addEarlierDoses';
import {
  createNextPeriodValues,
  createPeriodValues,
  type PeriodValues,
  validateEarlierDoses,
} from '../../../utils/treatment/doseReview/earlierDosesForm';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { useDoseCommands } from '../dose/useDoseCommands';
import { PeriodFields } from './PeriodFields';
import { useEarlierDosesQuestions } from './useEarlierDosesQuestions';

const TITLE = 'Add earlier doses';

function EarlierDosesForm({ range, drug }: { range: DateRange; drug: string }): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { prepareCommand } = useDoseCommands();
  const questions = useEarlierDosesQuestions();

  async function savePeriods(periods: RegimenPeriod[]): Promise<unknown> {
    const scope = { startDate: periods[0]?.startDate ?? today, endDate: MAX_LOCAL_DATE };
    const prepared = await prepareCommand(scope, (records, { clock }) =>
      addEarlierDoses(records, periods, questions, clock),
    );
    return prepared !== null && dispatch(saveDoseChangesMutation(prepared.changes));
  }

  const form = useRecordForm({
    getInitialValues: () => ({ rows: [createPeriodValues(drug, range)] }),
    validateValues: values => validateEarlierDoses(values.rows, today),
    saveRecord: savePeriods,
    successMessage: 'Doses saved',
  });
  const { rows } = form.values;
  // A stable callback keeps a keystroke from rendering every row of a long history.
  const formRef = useRef(form);
  useLayoutEffect(() => {
    formRef.current = form;
  });
  const replaceRow = useCallback((id: string, replacement: PeriodValues | null) => {
    const { values, updateValues } = formRef.current;
    updateValues({ rows: values.rows.flatMap(row => (row.id === id ? (replacement ?? []) : row)) });
  }, []);

  function addRow(): void {
    form.updateValues({
      rows: [...rows, ...rows.slice(-1).map(last => createNextPeriodValues(last, range.endDate, today))],
    });
  }

  return (
    <RecordFormScreen title={TITLE} form={form} saveLabel="Save doses">
      <Text variant="control" color="textSecondary">
        Add one period for each dose that you took, with its first and last day. Enter 0 for a time without tablets.
      </Text>
      {rows.map((row, index) => (
        <PeriodFields
          key={row.id}
          title={`Period ${index + 1}`}
          values={row}
          formErrors={Object.keys(form.errors).length > 0 ? form.errors : undefined}
          isRemovable={rows.length > 1}
          onReplace={replaceRow}
        />
      ))}
      <Button variant="secondary" label="Add period" icon="plus" onPress={addRow} />
    </RecordFormScreen>
  );
}

export function EarlierDosesScreen({ route: { params } }: RootScreenProps<'EarlierDoses'>): ReactNode {
  const today = useToday();
  const yesterday = addDays(today, -1);
  return (
    <FormLoader title={TITLE} query={useGetSteroidSummaryQuery(today)}>
      {summary => (
        <EarlierDosesForm
          range={params?.range ?? { startDate: yesterday, endDate: yesterday }}
          drug={params?.drug ?? summary?.regimen.drug ?? DEFAULT_STEROID_DRUG}
        />
      )}
    </FormLoader>
  );
}

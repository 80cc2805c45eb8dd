import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { Screen } from '../../../component/layout/Screen';
import { hasDayLogChanges } from '../../../utils/logging/dayLog/dayLogDraft';
import { summarizeDayLogDraft } from '../../../utils/logging/dayLog/dayLogSubmission';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import { SaveSummary } from '../fields/SaveSummary';
import { ActivityField, DayNotesField, DaySleepField } from './DayAnswerFields';
import { useDayLog, useDayLogSelector } from './DayLogProvider';
import { DayMmrcField } from './DayMmrcField';
import { SymptomRows } from './SymptomRows';
import { useDayLogSubmit } from './useDayLogSubmit';

export const DAY_LOG_TITLE = 'Log my day';

function DaySummary(): ReactNode {
  return <SaveSummary summary={useDayLogSelector(summarizeDayLogDraft)} />;
}

function ResumeNotice(): ReactNode {
  const { data } = useDayLog();
  // A reload of `data` also returns the changes of this session.
  const [isResumed] = useState(() => hasDayLogChanges(data, data.initialDraft));
  return isResumed && <Notice message="This is where you left off. These changes have not been saved yet." />;
}

function DeleteDayLogButton({ dayLogId }: { dayLogId: string }): ReactNode {
  const { finishDraft, closeForm } = useDayLog();
  const deletion = useRecordDeletion()('day-log', dayLogId);
  return (
    <DeleteButton
      deletion={{ ...deletion, deleteRecord: () => finishDraft(deletion.deleteRecord) }}
      onDeleted={closeForm}
    />
  );
}

export function DayLogForm({ daySelector }: { daySelector: ReactNode }): ReactNode {
  const { goBack } = useNavigation();
  const { formId, storedLog } = useDayLog().data;
  const { invalidSubmitCount, errors, submitDayLog } = useDayLogSubmit();
  const footer = (
    <>
      <DaySummary />
      <Button label="Save" onPress={submitDayLog} />
    </>
  );
  return (
    <Screen title={DAY_LOG_TITLE} footer={footer} invalidSubmitCount={invalidSubmitCount} onCancel={goBack}>
      {daySelector}
      <Fragment key={formId}>
        <ResumeNotice />
        <SymptomRows error={errors.rows} />
        <DayMmrcField error={errors.mmrc} />
      </Fragment>
      <ActivityField />
      <DaySleepField />
      <DayNotesField />
      {storedLog && <DeleteDayLogButton dayLogId={storedLog.id} />}
    </Screen>
  );
}

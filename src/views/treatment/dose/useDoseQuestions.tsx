import { useMemo } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { getToday } from '../../../utils/date/recordTime';
import type { DoseQuestions, PlanAnswer } from '../../../utils/treatment/dose/doseQuestions';
import { formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import { describeSpanPlan, getSpanQuestion, listSpanChoices } from '../../../utils/treatment/doseReview/describeSpan';
import { DayTotalDialog } from './DayTotalDialog';
import { StopDoseDialog } from './StopDoseDialog';

/** Returns the dialogs that put the questions of a dose command to the user. */
export function useDoseQuestions(): DoseQuestions {
  const { requestChoice, requestDialog } = useFeedback();
  const { clock } = usePlatform();
  const formatter = useDateFormatter();
  return useMemo(
    () => ({
      askWhichDose: ({ date, planned, carried, hasPlanEnded }) =>
        requestChoice<PlanAnswer>({
          title:
            date === getToday(clock)
              ? 'Which dose did you take today?'
              : `Which dose did you take on ${formatter.formatDate(date, getToday(clock))}?`,
          message: hasPlanEnded
            ? 'Your taper plan has ended, on another dose than you last recorded.'
            : 'You have not recorded the dose that your taper plan gives.',
          isNeutral: true,
          choices: [
            {
              value: 'planned',
              label: hasPlanEnded
                ? `Last planned: ${formatDayRegimen(planned)}`
                : `Planned: ${formatDayRegimen(planned)}`,
            },
            ...(carried ? [{ value: 'carried', label: `Carried over: ${formatDayRegimen(carried)}` } as const] : []),
            { value: 'other-dose', label: 'Another dose' },
            { value: 'prescription-changed', label: 'My prescription changed' },
          ],
        }),
      askAboutSpan: span =>
        requestChoice({
          title: getSpanQuestion(span, getToday(clock), formatter),
          message: [
            `Firn does not know your ${span.drug} dose for ${formatter.formatRange(span)}.`,
            describeSpanPlan(span),
          ]
            .filter(Boolean)
            .join(' '),
          isNeutral: true,
          choices: listSpanChoices(span),
        }),
      askStopDate: question =>
        requestDialog(closeDialog => <StopDoseDialog question={question} onClose={closeDialog} />),
      askDayTotal: (regularRegimen, date) =>
        requestDialog(closeDialog => (
          <DayTotalDialog regularRegimen={regularRegimen} date={date} onClose={closeDialog} />
        )),
    }),
    [clock, formatter, requestChoice, requestDialog],
  );
}

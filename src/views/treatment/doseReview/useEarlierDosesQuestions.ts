import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import type { LocalDate } from '../../../utils/date/types';
import { formatCount } from '../../../utils/text/format';
import { formatAmounts } from '../../../utils/treatment/dose/formatDose';
import type { EarlierDosesQuestions, PeriodEndAnswer } from '../../../utils/treatment/doseReview/addEarlierDoses';

const MAX_LISTED_DATES = 5;

/** Returns the dialogs that put the questions of "Add earlier doses" to the user. */
export function useEarlierDosesQuestions(): EarlierDosesQuestions {
  const { requestChoice, requestConfirmation } = useFeedback();
  const { formatMediumDate } = useDateFormatter();

  function formatDates(dates: readonly LocalDate[]): string {
    const listText = dates.slice(0, MAX_LISTED_DATES).map(formatMediumDate).join(', ');
    return dates.length > MAX_LISTED_DATES ? `${listText} and ${dates.length - MAX_LISTED_DATES} more` : listText;
  }

  return {
    confirmReplacement: doses =>
      requestConfirmation({
        title: `Replace ${formatCount(doses.length, 'dose record')}?`,
        message: `You recorded a different dose on ${formatDates(doses.map(dose => dose.time.localDate))}.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    askIfStillTaken: period =>
      requestChoice({
        title: `Still taking ${formatAmounts(period)}?`,
        message: 'The last dose that you entered is for yesterday.',
        isNeutral: true,
        choices: [
          { value: true, label: 'Yes' },
          { value: false, label: 'No, I stopped' },
        ],
        cancelLabel: 'Keep editing',
      }),
    askAboutPeriodEnds: periods =>
      requestChoice<PeriodEndAnswer>({
        title: 'What came next?',
        message: `There is no dose for the days after ${formatDates(periods.map(period => period.endDate))}. If you took one, add a period for it.`,
        isNeutral: true,
        choices: [
          { value: 'stopped', label: 'I took none' },
          { value: 'not-sure', label: 'Not sure' },
        ],
        cancelLabel: 'Keep editing',
      }),
  };
}

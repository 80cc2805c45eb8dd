import { useRef } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { formatCount } from '../../../utils/text/format';
import type { DoseEditQuestions } from '../../../utils/treatment/dose/editDose';
import { formatAmounts, formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import { LARGE_CHANGE_FACTOR } from '../../../utils/treatment/dose/largeChange';

const cancelLabel = 'Keep editing';

/** Returns the dialogs that put the dose editor's questions to the user. */
export function useDoseEditQuestions(): DoseEditQuestions {
  const { requestChoice, requestConfirmation } = useFeedback();
  const { formatRange, formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  const acceptedQuestionRef = useRef<string>(null);

  return {
    async confirmLargeChange(question) {
      if (question === acceptedQuestionRef.current) return true;
      const isAccepted = await requestConfirmation({
        title: question,
        message: `One is at least ${LARGE_CHANGE_FACTOR} times the other, so please check for a typing slip.`,
        confirmLabel: 'Yes, save it',
        cancelLabel,
      });
      if (isAccepted) acceptedQuestionRef.current = question;
      return isAccepted;
    },

    chooseParity: (entered, aligned) =>
      requestChoice({
        title: `Which amount is for ${formatWeekdayDate(entered.time.localDate, today)}?`,
        message:
          entered.doseMg > aligned.doseMg
            ? 'The day before had the higher amount too. As entered, two higher days follow each other.'
            : 'The day before had the lower amount too. As entered, two lower days follow each other.',
        isNeutral: true,
        choices: [
          { value: aligned, label: `In turn: ${formatDayRegimen(aligned)}` },
          { value: entered, label: `As entered: ${formatDayRegimen(entered)}` },
        ],
        cancelLabel,
      }),

    chooseCorrections(dose, correctedCopies, isNewRecord) {
      const startDate = (correctedCopies[0] ?? dose).time.localDate;
      const endDate = (correctedCopies.at(-1) ?? dose).time.localDate;
      const countText = formatCount(correctedCopies.length, 'later confirmation');
      const label = isNewRecord ? `Change ${countText}` : `Correct ${countText}`;
      const choices = [
        { value: correctedCopies, label },
        { value: [], label: 'Only this record' },
      ];
      return requestChoice({
        title: `${label} too?`,
        message: `You confirmed a different dose after this record (${formatRange({ startDate, endDate })}). They would become ${dose.drug} ${formatAmounts(dose)}.`,
        choices: isNewRecord ? choices.reverse() : choices,
        cancelLabel,
      });
    },
  };
}

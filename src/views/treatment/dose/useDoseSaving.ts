import { useRef } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { requestDoseEditReview, useSaveDosesMutation } from '../../../redux/treatment/doseEndpoints';
import { formatCount } from '../../../utils/text/format';
import { formatAmounts } from '../../../utils/treatment/dose/formatDose';
import { LARGE_CHANGE_FACTOR } from '../../../utils/treatment/dose/largeChange';
import type { DoseEditReview } from '../../../utils/treatment/dose/reviewDoseEdit';
import type { SteroidDose, TimedRegimen } from '../../../utils/treatment/dose/types';

/** Returns a function that asks the questions that an edit raises, then stores it. It resolves to false on Cancel. */
export function useDoseSaving(): (edit: TimedRegimen) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { requestChoice, requestConfirmation } = useFeedback();
  const { formatRange } = useDateFormatter();
  const [saveDoses] = useSaveDosesMutation();
  const acceptedQuestionRef = useRef<string>(null);

  async function confirmLargeChange(question: string | null): Promise<boolean> {
    if (question === null || question === acceptedQuestionRef.current) return true;
    const isAccepted = await requestConfirmation({
      title: question,
      message: `One is at least ${LARGE_CHANGE_FACTOR} times the other, so please check for a typing slip.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Keep editing',
    });
    if (isAccepted) acceptedQuestionRef.current = question;
    return isAccepted;
  }

  async function chooseCorrections({
    dose,
    isNewRecord,
    correctedCopies,
  }: DoseEditReview): Promise<SteroidDose[] | null> {
    const startDate = correctedCopies[0]?.time.localDate;
    const endDate = correctedCopies.at(-1)?.time.localDate;
    if (!startDate || !endDate) return [];
    const countText = formatCount(correctedCopies.length, 'later confirmation');
    const verb = isNewRecord ? 'Change' : 'Correct';
    const choices = [
      { value: correctedCopies, label: `${verb} ${countText}` },
      { value: [], label: 'Only this record' },
    ];
    return requestChoice({
      title: `${verb} ${countText} too?`,
      message: `You confirmed a different dose after this record (${formatRange({ startDate, endDate })}). They would become ${dose.drug} ${formatAmounts(dose)}.`,
      choices: isNewRecord ? choices.reverse() : choices,
      cancelLabel: 'Keep editing',
    });
  }

  return async edit => {
    const review = await dispatch(requestDoseEditReview(edit));
    const corrections = (await confirmLargeChange(review.largeChangeQuestion)) && (await chooseCorrections(review));
    if (!corrections) return false;
    await saveDoses([review.dose, ...corrections]).unwrap();
    return true;
  };
}

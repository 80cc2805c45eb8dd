import type { DateFormatter } from '../../date/dateFormatter';
import type { Clock, DateRange, LocalDate, LocalTime, RecordTime } from '../../date/types';
import type { DoseSpan, SpanAnswer } from '../doseReview/doseSpans';
import type { DoseRegimen, SteroidDose, SteroidRecords } from './types';

export interface PlanQuestion {
  date: LocalDate;
  planned: DoseRegimen;
  carried: DoseRegimen | null;
  hasPlanEnded: boolean;
}

export type PlanAnswer = 'planned' | 'carried' | 'other-dose' | 'prescription-changed';

/** The first day without `drug` must lie in the range. */
export interface StopQuestion extends DateRange {
  drug: string;
  initialDate: LocalDate;
}

/** What recording a dose may have to ask the user. Each resolves to null if they cancel. */
export interface DoseQuestions {
  askWhichDose(question: PlanQuestion): Promise<PlanAnswer | null>;
  askAboutSpan(span: DoseSpan): Promise<SpanAnswer | null>;
  askStopDate(question: StopQuestion): Promise<LocalDate | null>;
  /** Asks for the total of a day on which only a part of `regularRegimen` is taken. */
  askDayTotal(regularRegimen: DoseRegimen, date: LocalDate): Promise<number | null>;
}

export interface DoseCommandContext {
  clock: Clock;
  questions: DoseQuestions;
}

/** The form that an answer leads to. */
export type DoseFollowUp =
  | { kind: 'earlier-doses'; range: DateRange; drug: string }
  | { kind: 'replace-plan'; courseId: string; date: LocalDate }
  | { kind: 'other-dose'; time: RecordTime; slotTime?: LocalTime };

/** The result of one user action with its questions answered. Nothing is stored yet. */
export interface DoseUpdate {
  records: SteroidRecords;
  /** The record that the action was about, if it made one. */
  dose?: SteroidDose;
  followUp?: DoseFollowUp;
}

/** Resolves to null if the user cancels a question. */
export type DoseCommand = (records: SteroidRecords, context: DoseCommandContext) => Promise<DoseUpdate | null>;

/** Returns the user-facing error for `date` as the answer to `question`, or undefined if it is valid. */
export function validateStopDate(
  date: LocalDate,
  question: StopQuestion,
  today: LocalDate,
  { formatDate }: DateFormatter,
): string | undefined {
  if (date > today) return 'The date cannot be in the future.';
  if (date < question.startDate) return 'Choose a day after your last dose record.';
  return date > question.endDate ? `Choose ${formatDate(question.endDate, today)} or an earlier day.` : undefined;
}

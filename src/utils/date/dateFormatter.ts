import { getDayDifference } from './localDate';
import type { DateRange, LocalDate, LocalTime } from './types';

export interface DateFormatPreferences {
  /** English with the device's region, such as `en-GB`: Firn's text is English, and the region sets the date order. */
  locale: string;
  uses24HourClock: boolean;
}

/** Formats dates and times for display. The examples are for `en-GB`. */
export interface DateFormatter {
  /** `7 January 2027` */
  formatFullDate(date: LocalDate): string;
  /** `7 Jan 2027` */
  formatMediumDate(date: LocalDate): string;
  /** `7 Jan` */
  formatShortDate(date: LocalDate): string;
  /** `7 Jan`, with the year if it differs from that of `today`. */
  formatBriefDate(date: LocalDate, today: LocalDate): string;
  /** `Thu` */
  formatShortWeekday(date: LocalDate): string;
  /** `Jan` */
  formatMonthName(date: LocalDate): string;
  /** `Jan 2027` */
  formatMonth(date: LocalDate): string;
  /** `7 January`, with the year if it differs from that of `today`. */
  formatDate(date: LocalDate, today: LocalDate): string;
  /** `Thursday 7 January`, with the year if it differs from that of `today`. */
  formatWeekdayDate(date: LocalDate, today: LocalDate): string;
  /** `Today`, `Yesterday`, `Tomorrow`, or the result of `formatWeekdayDate`. */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
  /** `10 Oct 2026 to 7 Jan 2027`, or one date for a one-day `range`. */
  formatRange(range: DateRange): string;
  /** `08:05` or `8:05 AM` */
  formatTime(time: LocalTime): string;
}

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function createDateFormatter({ locale, uses24HourClock }: DateFormatPreferences): DateFormatter {
  // Constructing an Intl.DateTimeFormat is a native call on Hermes, so each is created on first use.
  function createFormat(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    let format: Intl.DateTimeFormat | undefined;
    return date =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(Date.parse(date));
  }

  function createOptionalYearFormat(options: Intl.DateTimeFormatOptions): DateFormatter['formatDate'] {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (date, today) => (date.slice(0, 4) === today.slice(0, 4) ? formatWithoutYear(date) : formatWithYear(date));
  }

  const formatMediumDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekdayDate = createOptionalYearFormat({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    formatFullDate: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatMediumDate,
    formatShortDate: createFormat({ day: 'numeric', month: 'short' }),
    formatBriefDate: createOptionalYearFormat({ day: 'numeric', month: 'short' }),
    formatShortWeekday: createFormat({ weekday: 'short' }),
    formatMonthName: createFormat({ month: 'short' }),
    formatMonth: createFormat({ month: 'short', year: 'numeric' }),
    formatDate: createOptionalYearFormat({ day: 'numeric', month: 'long' }),
    formatWeekdayDate,
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_LABELS[getDayDifference(today, date)] ?? formatWeekdayDate(date, today),
    formatRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatMediumDate(startDate)
        : `${formatMediumDate(startDate)} to ${formatMediumDate(endDate)}`,
    formatTime: time => {
      if (uses24HourClock) return time;
      const hour = Number(time.slice(0, 2));
      return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
    },
  };
}

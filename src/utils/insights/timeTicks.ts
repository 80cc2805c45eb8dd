import type { DateFormatter } from '../date/dateFormatter';
import { fromDayNumber, MS_PER_DAY } from '../date/localDate';
import type { TimeScale } from './chartLayout';

const DAY_INTERVALS = [1, 2, 7, 14];
const MONTH_INTERVALS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240];
const LONGEST_MONTH_INTERVAL = 1200;
const DAYS_PER_MONTH = 30;

/** The distance that two labels need, in multiples of the font size. */
const DAY_LABEL_SPACING = 4.4;
const MONTH_LABEL_SPACING = 2.9;

export interface TimeTick {
  /** A day number. The tick of a month or year lies on the boundary before its first day. */
  position: number;
  label: string;
}

function listMonthTicks({ firstDay, lastDay }: TimeScale, monthCount: number, formatter: DateFormatter): TimeTick[] {
  const firstDate = new Date(firstDay * MS_PER_DAY);
  const firstMonth = firstDate.getUTCFullYear() * 12 + firstDate.getUTCMonth();
  const ticks: TimeTick[] = [];
  for (let month = firstMonth - (firstMonth % monthCount); ; month += monthCount) {
    const year = Math.floor(month / 12);
    const dayNumber = Date.UTC(year, month % 12) / MS_PER_DAY;
    if (dayNumber > lastDay) return ticks;
    if (dayNumber < firstDay) continue;
    const label = month % 12 === 0 ? String(year) : formatter.formatMonthName(fromDayNumber(dayNumber));
    ticks.push({ position: dayNumber - 0.5, label });
  }
}

/** Returns ticks at the shortest calendar interval whose labels do not overlap. January is labelled with its year. */
export function listTimeTicks(time: TimeScale, fontSize: number, formatter: DateFormatter): TimeTick[] {
  const daysPerEm = fontSize / time.dayWidth;
  const dayCount = DAY_INTERVALS.find(count => count >= DAY_LABEL_SPACING * daysPerEm);
  if (dayCount === undefined) {
    const monthCount = MONTH_INTERVALS.find(count => count * DAYS_PER_MONTH >= MONTH_LABEL_SPACING * daysPerEm);
    return listMonthTicks(time, monthCount ?? LONGEST_MONTH_INTERVAL, formatter);
  }
  return Array.from({ length: Math.floor((time.lastDay - time.firstDay) / dayCount) + 1 }, (_, index) => {
    const position = time.firstDay + index * dayCount;
    return { position, label: formatter.formatShortDate(fromDayNumber(position)) };
  });
}

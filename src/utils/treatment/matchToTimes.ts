import type { LocalTime } from '../date/types';

function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Pairs each of `answers` with the nearest free one of `times`, so that it still answers a slot after a time is edited. */
export function matchToTimes<Answer>(
  times: readonly LocalTime[],
  answers: readonly Answer[],
  getTime: (answer: Answer) => LocalTime | undefined,
): Map<LocalTime, Answer> {
  const pairs = answers.flatMap(answer => {
    const answeredTime = getTime(answer);
    if (!answeredTime) return [];
    return times.map(time => ({ answer, time, distance: Math.abs(toMinuteOfDay(time) - toMinuteOfDay(answeredTime)) }));
  });
  const answersByTime = new Map<LocalTime, Answer>();
  for (const { answer, time } of pairs.sort((left, right) => left.distance - right.distance)) {
    if (!answersByTime.has(time) && ![...answersByTime.values()].includes(answer)) answersByTime.set(time, answer);
  }
  return answersByTime;
}

import type { Random } from './random';
import type { SymptomProfile } from './symptomProfiles';
import type { SampleDay } from './timeline';

export function drawSeverity(random: Random, day: SampleDay, profile: SymptomProfile, minimum: number): number {
  return random.nextScore(profile.peakSeverity * (0.27 + 0.73 * day.activity), minimum, 10);
}

export function drawMmrc(random: Random, day: SampleDay): number {
  return Math.round(2.6 * day.activity + 0.4 * random.nextFloat());
}

export function drawSleepQuality(random: Random, day: SampleDay): number {
  return random.nextScore(4.2 - 2.6 * day.activity, 1, 5);
}

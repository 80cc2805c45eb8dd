import type { DateFormatter } from '../../date/dateFormatter';
import { compareDates } from '../../date/localDate';
import { findActivePeriod, findChangedPeriod, listPeriodsUntilStop } from '../../treatment/medication/periods';
import { formatEventDates, getEventName } from '../event/describeEvent';
import { formatProfileOrgans } from '../profile/describeProfile';
import { formatTestValue } from '../testResult/measureUnits';
import { describeSteroidLine, listSteroidMedicationRows } from './steroidLine';
import { createContactPart, createFixedPart, createListPart, createRowPart, NOT_ENTERED } from './summaryParts';
import { describeTakingNow } from './takingNow';
import type { MedicalSummary, SummaryContent, SummaryRow, SummarySection } from './types';

export const SUMMARY_DISCLAIMER =
  'All data is patient-reported and may be incomplete. Firn is a personal journal, not a medical device.';

function listDiagnosisRows({ profile }: MedicalSummary): SummaryRow[] {
  const { diagnosis, diagnosisYear, diagnosisBasis } = profile;
  return [
    { boldPrefix: 'Condition:', text: diagnosis || NOT_ENTERED },
    { boldPrefix: 'Diagnosed:', text: [diagnosisYear, diagnosisBasis].filter(Boolean).join(' · ') || NOT_ENTERED },
    { boldPrefix: 'Organs:', text: formatProfileOrgans(profile) || NOT_ENTERED },
  ];
}

/** Returns a row per start and stop of each medication that is not taken now, latest stop first. */
function listFormerMedicationRows(
  { medications, takingNow: { date } }: MedicalSummary,
  { formatRange }: DateFormatter,
): SummaryRow[] {
  return medications
    .filter(medication => !findActivePeriod(medication, date))
    .flatMap(medication =>
      medication.periods.flatMap(firstPeriod => {
        if (findChangedPeriod(medication, firstPeriod.id)) return [];
        const { dose, endDate, endReason } = listPeriodsUntilStop(medication, firstPeriod).at(-1) ?? firstPeriod;
        if (!endDate || endDate >= date) return [];
        const cells = [
          formatRange({ startDate: firstPeriod.startDate, endDate }),
          endReason && `Stopped: ${endReason}`,
        ];
        return { endDate, row: { text: `${medication.name} ${dose}`.trim(), cells } };
      }),
    )
    .sort((left, right) => compareDates(right.endDate, left.endDate))
    .map(({ row }) => row);
}

function listEventRows({ events }: MedicalSummary, dateFormatter: DateFormatter): SummaryRow[] {
  return [...events.filter(event => event.endDate), ...events.filter(event => !event.endDate)]
    .reverse()
    .map(event => ({ text: getEventName(event), cells: [formatEventDates(event, dateFormatter)] }));
}

function listResultRows({ testResults }: MedicalSummary, { formatMediumDate }: DateFormatter): SummaryRow[] {
  return [...testResults]
    .sort((left, right) => compareDates(right.results[0].localDate, left.results[0].localDate))
    .map(({ measure, results }) => {
      const [{ localDate }] = results;
      const values = results.filter(result => result.localDate === localDate).map(formatTestValue);
      return { text: measure.name, cells: [values.reverse().join(', '), formatMediumDate(localDate)] };
    });
}

/** A section that Firn derives is left out if it has no row. */
function createDerivedSection(title: string, rows: SummaryRow[], noun: string): SummarySection[] {
  return rows.length > 0 ? [{ title, parts: [createRowPart(rows, 0, noun)] }] : [];
}

export function describeSummary(summary: MedicalSummary, dateFormatter: DateFormatter): SummaryContent {
  const { profile, profileEditedDate, takingNow, doseUnit } = summary;
  const { formatFullDate } = dateFormatter;
  const drugRows = describeTakingNow(takingNow, { dateFormatter, doseUnit });
  return {
    identityRows: [
      { boldPrefix: 'Name:', text: profile.name || NOT_ENTERED },
      { boldPrefix: 'Birth date:', text: profile.birthDate ? formatFullDate(profile.birthDate) : NOT_ENTERED },
    ],
    editedText: profileEditedDate && `Profile last edited ${formatFullDate(profileEditedDate)}`,
    sections: [
      {
        title: null,
        parts: [
          createFixedPart(describeSteroidLine(summary, dateFormatter)),
          createRowPart(listSteroidMedicationRows(takingNow), 2, 'more steroid'),
          createListPart('Allergies:', profile.allergies, 2, 'more allergy', 'more allergies'),
          createListPart('Devices:', profile.devices, 2, 'more device'),
        ],
      },
      {
        title: 'Diagnosis',
        parts: [
          createFixedPart(...listDiagnosisRows(summary)),
          createListPart('Other conditions:', profile.otherConditions, 1, 'more condition'),
        ],
      },
      {
        title: 'Taking now',
        parts: [
          drugRows.length > 0 ? createRowPart(drugRows, 2, 'more medication') : createFixedPart({ text: NOT_ENTERED }),
        ],
      },
      ...createDerivedSection('Taken before', listFormerMedicationRows(summary, dateFormatter), 'earlier medication'),
      ...createDerivedSection('Events', listEventRows(summary, dateFormatter), 'earlier event'),
      ...createDerivedSection('Latest test results', listResultRows(summary, dateFormatter), 'more test'),
      {
        title: 'Care team and emergency contact',
        parts: [
          createListPart(
            'Care team:',
            profile.careTeam,
            1,
            'more member of the care team',
            'more members of the care team',
          ),
          createContactPart('Emergency contact:', profile.emergencyContacts, 'more emergency contact'),
        ],
      },
    ],
  };
}

import { createRandom } from '../../dev/sample/random';
import { eventRepository } from '../../src/api/care/event/eventRepository';
import { testMeasureRepository, testResultRepository } from '../../src/api/care/testResult/testResultRepository';
import { visitRepository } from '../../src/api/care/visit/visitRepository';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { symptomFreeDayRepository } from '../../src/api/logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { addDays } from '../../src/utils/date/localDate';
import { LESION_TYPES } from '../../src/utils/logging/entry/characteristics';
import { createSymptomFreeDay } from '../../src/utils/logging/entry/createSymptomFreeDay';
import { ORGAN_IDS } from '../../src/utils/logging/entry/organs';
import { createId } from '../../src/utils/record/createId';
import { buildDose, buildEntry, buildTime, storeEntries, storeRecords } from '../builders';
import { appendPeriod, buildMedication, storeMedications } from '../medicationBuilders';

const DAY_COUNT = 3652;
const DRUGS = ['prednisone', 'methylprednisolone', 'dexamethasone', 'deflazacort', 'hydrocortisone'];

export const EXTREME_RANGE = { startDate: '2017-01-08', endDate: '2027-01-07' };
export const EXTREME_NAME = 'WOMWOMWOM '.repeat(8).trim();

const EXTREME_SYMPTOM_NAMES = Array.from({ length: 40 }, (_, index) => {
  const text =
    index % 4 === 0 ? 'WOMWOMWOM '.repeat(6) : 'Burning and swelling around the left ankle when walking uphill';
  return `S${index + 10} ${text}`.slice(0, 60).trim();
});

export const EXTREME_QUESTIONS = Array.from({ length: 30 }, (_, index) =>
  `Q${index + 10} ${'Could we talk about what happens when the dose comes down again? '.repeat(1 + (index % 3))}`.trim(),
);

/** 300 records, each different from the one before. One gap is long enough to leave unconfirmed days. */
function createDoses() {
  return Array.from({ length: 300 }, (_, index) => {
    const doseMg = 0.375 + ((index * 7) % 40);
    return buildDose(addDays(EXTREME_RANGE.startDate, index * 12 + (index < 100 ? 0 : 55)), doseMg, {
      drug: DRUGS[Math.floor(index / 50 + 1) % DRUGS.length],
      alternateDoseMg: index % 13 === 0 ? 0.125 : null,
    });
  });
}

/** Stores 40 events, 25 medications with three doses each and 15 tests, all with long names. */
async function storeCareRecords(context, dates) {
  const longText = 'with a name that runs on for longer than one line';
  const events = Array.from({ length: 40 }, (_, index) => ({
    id: createId(),
    kind: 'hospital-stay',
    title: `E${index + 10} ${longText}`,
    datePrecision: 'day',
    startDate: dates[index * 90],
    endDate: dates[index * 90 + (index % 20)],
    note: '',
  }));
  const medications = Array.from({ length: 25 }, (_, index) =>
    [1, 2].reduce(
      (medication, step) =>
        appendPeriod(medication, dates[index * 100 + step * 400], { dose: `${step * 125} mg in the evening` }),
      buildMedication(dates[index * 100], { name: `M${index + 10} ${longText}` }),
    ),
  );
  const measures = Array.from({ length: 15 }, (_, index) => ({
    id: createId(),
    name: `T${index + 10} ${longText}`,
    isCustom: true,
    isHidden: false,
  }));
  const results = measures.flatMap(({ id: measureId }, index) =>
    [1, 2, 3].map(step => ({
      id: createId(),
      measureId,
      localDate: dates[step * 1000 + index],
      qualifier: null,
      value: 12345.678 * step,
      unit: 'pg/mL',
    })),
  );
  await storeRecords(context, eventRepository, events);
  await storeMedications(context, medications);
  await storeRecords(context, testMeasureRepository, measures);
  await storeRecords(context, testResultRepository, results);
}

/**
 * Stores ten years, 40 symptoms with long names, 300 dose changes, the records of `storeCareRecords` and a visit with 30
 * questions. Returns that visit.
 */
export async function loadExtremeJournal(context) {
  const { nextInteger, pickItem } = createRandom(7);
  const symptoms = EXTREME_SYMPTOM_NAMES.map((name, index) => ({
    id: createId(),
    name,
    isCustom: true,
    isHidden: false,
    isRespiratory: index % 2 === 0,
  }));
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(EXTREME_RANGE.startDate, index));
  const entries = Array.from({ length: 4000 }, () => {
    const index = nextInteger(0, symptoms.length - 1);
    const organId = [...ORGAN_IDS, null][index % 14];
    const { id: symptomId, isRespiratory } = symptoms[index];
    return buildEntry(`${pickItem(dates)}T0${nextInteger(0, 9)}:00`, {
      symptomId,
      severity: nextInteger(0, 10),
      organIds: organId ? [organId] : [],
      source: organId ? 'phone' : 'watch',
      mmrc: isRespiratory ? nextInteger(0, 4) : null,
      lesionType: organId === 'skin' ? pickItem(Object.keys(LESION_TYPES)) : null,
    });
  });
  const checkIns = dates
    .filter((_, index) => index % 20 === 0)
    .map(date => ({
      id: createId(),
      time: buildTime(date),
      items: Array.from({ length: 9 }, () => nextInteger(1, 7)),
    }));
  const symptomFreeDays = dates
    .filter((_, index) => index % 45 === 0)
    .map(date => createSymptomFreeDay(buildTime(date)));
  const visit = {
    id: createId(),
    localDate: '2027-01-20',
    localTime: null,
    specialty: 'pulmonology',
    clinician: '',
    questions: EXTREME_QUESTIONS.join('\n'),
    notes: '',
  };

  await storeRecords(context, symptomRepository, symptoms);
  await storeEntries(context, entries);
  await storeCareRecords(context, dates);
  await storeRecords(context, doseRepository, createDoses());
  await storeRecords(context, fssRepository, checkIns);
  await storeRecords(context, symptomFreeDayRepository, symptomFreeDays);
  await storeRecords(context, visitRepository, [
    { ...visit, id: createId(), localDate: EXTREME_RANGE.startDate },
    visit,
  ]);
  return visit;
}

import { randomUUID } from 'node:crypto';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { logDay } from '../../../test/dayLogSteps';
import { setProperty } from '../database/propertyRepository';
import { selectEntries } from '../logging/entry/entryRepository';
import { listRepeatSymptoms } from '../today/listRepeatSymptoms';
import { fatigueRatingRepository } from './fatigueRatingRepository';
import { handleWatchMessages, recoverRejectedMessages } from './handleWatchMessages';
import { insertRejectedMessages, listRejectedMessages } from './watchRepository';

const NOW = Date.parse('2027-01-07T14:32:00Z');

let context: TestContext;

function createMessage(fields: Record<string, unknown> = {}) {
  const uuid = randomUUID().toUpperCase();
  return { uuid, kind: 'symptom', symptomId: 'cough', value: 5, at: '2027-01-07T09:00:00Z', ...fields };
}

const listEntries = () => selectEntries(context.database, 'ORDER BY severity');
const listAckedUuids = () => context.watchTransport.acknowledgements.get().flatMap(({ ackedUuids }) => ackedUuids);

beforeEach(() => {
  context = createTestContext({ now: NOW });
});

test('handleWatchMessages stores a symptom tap on the watch’s local date, with no organ or grade', async () => {
  const message = createMessage({ value: 0, at: '2027-01-06T23:30:00-03:30' });
  await handleWatchMessages(context, [message]);
  expect(await listEntries()).toMatchObject([
    {
      time: { instant: Date.parse('2027-01-07T03:00:00Z'), utcOffsetMinutes: -210, localDate: '2027-01-06' },
      symptomName: 'Cough',
      severity: 0,
      organIds: [],
      mmrc: null,
      source: 'watch',
    },
  ]);
  expect(listAckedUuids()).toEqual([message.uuid]);
});

test('handleWatchMessages stores a fatigue tap as a rating and not as an entry', async () => {
  await handleWatchMessages(context, [createMessage({ kind: 'fatigue', symptomId: undefined, value: 4 })]);
  expect(await fatigueRatingRepository.selectRecords(context.database, '')).toMatchObject([
    { rating: 4, source: 'watch' },
  ]);
  expect(await listEntries()).toEqual([]);
});

test('handleWatchMessages stores a repeated uuid in either case once, and acknowledges it again', async () => {
  const message = createMessage();
  const lowerCaseUuid = message.uuid.toLowerCase();
  expect(await handleWatchMessages(context, [message, message])).toBe(1);
  expect(await handleWatchMessages(context, [{ ...message, uuid: lowerCaseUuid }])).toBe(0);
  expect(listAckedUuids()).toEqual([message.uuid, lowerCaseUuid]);
});

test('handleWatchMessages treats a stored record without a receipt as a duplicate', async () => {
  const message = createMessage();
  await handleWatchMessages(context, [message]);
  await context.database.execute('DELETE FROM watch_receipt');
  expect(await handleWatchMessages(context, [message, createMessage()])).toBe(1);
});

test('handleWatchMessages does not acknowledge a failed write, and stores the next delivery', async () => {
  const message = createMessage();
  await context.database.open();
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await expect(handleWatchMessages(context, [message])).rejects.toThrow('SQLITE_FULL');
  expect(listAckedUuids()).toEqual([]);
  expect(await handleWatchMessages(context, [message])).toBe(1);
});

test.each([
  { value: 11 },
  { value: -1 },
  { value: 4.5 },
  { value: '5' },
  { kind: 'fatigue', value: 0 },
  { kind: 'fatigue', value: 6 },
  { kind: 'sleep' },
  { symptomId: null },
  { uuid: 'cough' },
  { at: '2027-01-07T09:00:00' },
  { at: '2026-02-30T09:00:00Z' },
  { at: '0001-01-01T00:00:00Z' },
  { at: '2027-01-07T09:00:00+23:00' },
])(
  'handleWatchMessages keeps a message with %j raw, acknowledges it and stores the rest of the batch',
  async fields => {
    const [malformed, valid] = [createMessage(fields), createMessage()];
    const reordered = Object.fromEntries(Object.entries(malformed).reverse());
    expect(await handleWatchMessages(context, [malformed, valid, reordered])).toBe(1);
    expect((await listRejectedMessages(context.database)).map(({ payload }) => JSON.parse(payload))).toEqual([
      malformed,
    ]);
    expect(listAckedUuids()).toEqual([malformed.uuid, valid.uuid]);
  },
);

test('handleWatchMessages keeps messages that are not dictionaries as rejected', async () => {
  expect(await handleWatchMessages(context, [null, undefined, 7, 'text', [], createMessage()])).toBe(1);
  expect(await listRejectedMessages(context.database)).toHaveLength(4);
});

test('handleWatchMessages stores an unknown symptomId as "Unknown symptom"', async () => {
  await handleWatchMessages(context, [createMessage({ symptomId: 'absent' }), createMessage({ symptomId: 'other' })]);
  expect((await listEntries()).map(entry => entry.symptomName)).toEqual(['Unknown symptom', 'Unknown symptom']);
});

test('handleWatchMessages stores a time more than 5 minutes ahead as the time of receipt', async () => {
  await handleWatchMessages(context, [
    createMessage({ value: 1, at: '2027-01-07T14:37:00Z' }),
    createMessage({ value: 2, at: '2027-01-07T14:37:01Z' }),
  ]);
  expect((await listEntries()).map(entry => entry.time.instant)).toEqual([NOW + 300_000, NOW]);
});

test('handleWatchMessages keeps the time of a tap that reaches a phone whose clock is a year behind', async () => {
  context.clock.setNow('2026-01-07T14:32:00Z');
  await handleWatchMessages(context, [createMessage({ at: '2027-01-07T14:32:00Z' })]);
  context.clock.setNow(NOW);
  expect((await listEntries()).map(entry => entry.time.instant)).toEqual([NOW]);
});

test('handleWatchMessages acknowledges and drops taps from before "Delete all data", malformed ones included', async () => {
  await setProperty(context.database, 'all-data-deleted-at', String(Date.parse('2027-01-07T10:00:00Z')));
  const messages = [
    createMessage(),
    createMessage({ value: 99 }),
    createMessage({ value: 8, at: '2027-01-07T10:00:01Z' }),
  ];
  await handleWatchMessages(context, messages);
  expect(await listEntries()).toMatchObject([{ severity: 8 }]);
  expect(await listRejectedMessages(context.database)).toEqual([]);
  expect(listAckedUuids()).toEqual(messages.map(message => message.uuid));
});

test('handleWatchMessages stores taps if "Delete all data" is dated a year ahead', async () => {
  await setProperty(context.database, 'all-data-deleted-at', String(Date.parse('2028-01-07T10:00:00Z')));
  expect(await handleWatchMessages(context, [createMessage()])).toBe(1);
});

test('recoverRejectedMessages stores a rejected message that is now valid, and keeps an invalid one', async () => {
  const receivedAt = Date.parse('2027-01-07T08:00:00Z');
  await insertRejectedMessages(context.database, [createMessage(), createMessage({ kind: 'sleep' })], receivedAt);
  expect(await recoverRejectedMessages(context)).toBe(1);
  expect(await listEntries()).toMatchObject([{ time: { instant: receivedAt } }]);
  expect(await listRejectedMessages(context.database)).toMatchObject([{ payload: expect.stringContaining('sleep') }]);
});

test('handleWatchMessages with a fifth symptom keeps the index of the three remaining ones of listRepeatSymptoms', async () => {
  await logDay(context, '2026-10-01', { rash: 2 });
  await logDay(context, '2027-01-06', { fatigue: 4, fever: 2, headache: 3, nausea: 6 });
  await handleWatchMessages(context, [createMessage({ symptomId: 'rash' })]);
  const symptoms = await listRepeatSymptoms(context.database, '2027-01-07');
  expect(symptoms.map(({ id }) => id)).toEqual(['fatigue', 'fever', 'headache', 'rash']);
});

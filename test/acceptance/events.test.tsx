import { fireEvent, screen } from '@testing-library/react-native';

import { eventRepository, listEvents } from '../../src/api/care/event/eventRepository';
import { storeRecords } from '../builders';
import { buildEvent } from '../careBuilders';
import { createTestContext } from '../createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

test('EventFormScreen stores an event dated by month, which History then opens and deletes', async () => {
  const context = await renderApp();
  await pressControl('tab', 'More');
  await pressButton('Events');
  await pressButton('Add event');
  await pressButton('Save');
  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
  await pressControl('radio', 'Procedure or scan');
  await enterText('Title', ' ICD  implanted ');
  await pressControl('radio', 'Month');
  fireEvent(screen.getByLabelText('Start year'), 'valueChange', '2022');
  fireEvent(screen.getByLabelText('Start month'), 'valueChange', '03');
  await pressButton('Save');
  expect(await listEvents(context.database)).toMatchObject([
    {
      kind: 'procedure',
      title: 'ICD implanted',
      datePrecision: 'month',
      startDate: '2022-03-01',
      endDate: '2022-03-31',
    },
  ]);

  await pressButton('Back');
  await pressControl('tab', 'History');
  await pressButton('Procedure: ICD implanted');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(await listEvents(context.database)).toEqual([]);
});

test('Today ends an ongoing event on the chosen day, refuses one before its start, and offers Undo', async () => {
  const context = createTestContext();
  await storeRecords(context, eventRepository, [buildEvent('2027-01-02', { title: 'left eye', endDate: null })]);
  await renderApp({ context });
  await pressButton('End event, Flare: left eye');
  await enterText('End date', '2027-01-01');
  expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
  await enterText('End date', '2027-01-06');
  await pressButton('Save');
  expect(await listEvents(context.database)).toMatchObject([{ endDate: '2027-01-06' }]);
  expect(screen.queryByText('End event')).toBeNull();

  await pressButton('Undo');
  expect(await screen.findByText('Ongoing since 2 Jan 2027')).toBeOnTheScreen();
});

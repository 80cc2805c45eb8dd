import { eventRepository, listEvents } from '../../api/care/event/eventRepository';
import type { HealthEvent } from '../../utils/care/event/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const eventApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listEvents: build.query<HealthEvent[], void>(defineQuery(({ database }) => listEvents(database))),
    getEvent: build.query<HealthEvent | null, string>(
      defineQuery(({ database }, id) => eventRepository.getById(database, id)),
    ),
  }),
});

export const { useListEventsQuery, useGetEventQuery } = eventApi;

export const saveEventMutation = defineTransaction(eventRepository.saveRecord);

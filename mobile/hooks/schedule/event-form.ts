import {
  eventInput,
  scheduleEventSchema,
  type EventInput,
  type ScheduleEvent,
} from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useToday } from '@/hooks/formats';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useGoBack } from '@/hooks/navigation';
import { useAccount, useWorkspace } from '@/hooks/workspace';
import type { ApiClient } from '@/services/api/client';
import { hasCode } from '@/services/api/errors';
import { newId } from '@/services/device/ids';
import { showNotice } from '@/services/feedback';
import { hoursFor, spanOf, wallTimes, wallTimesOf, type WallTimes } from './event-times';
import { revealEvent } from './focus';

export interface EventValues {
  id: string;
  title: string;
  times: WallTimes;
  propertyId: string | null;
  assigneeId: string | null;
  description: string;
}

async function sendEvent(
  api: ApiClient,
  input: EventInput,
  isNew: boolean,
): Promise<ScheduleEvent> {
  const replace = (): Promise<ScheduleEvent> =>
    api.send('put', `/events/${input.id}`, scheduleEventSchema, input);
  if (!isNew) return replace();
  return api.send('post', '/events', scheduleEventSchema, input).catch((error: unknown) => {
    // A try whose reply was lost had arrived, and the form was changed since.
    if (hasCode(error, 'id_reused')) return replace();
    throw error;
  });
}

/** The contract's rules, with the form's times turned into instants first. */
function schemaIn(timeZone: string): z.ZodType<EventInput> {
  return z
    .looseObject({ times: wallTimes })
    .transform(({ times, ...rest }): unknown => ({
      ...rest,
      allDay: times.allDay,
      ...spanOf(times, timeZone),
    }))
    .pipe(eventInput);
}

/** Edits `event`, or else plans a new one on `day`. */
export function useEventForm(
  event: ScheduleEvent | undefined,
  day: string | undefined,
): DraftedForm<EventValues, EventInput> {
  const { t } = useTranslation();
  const [workspace, { user, company }, today] = [useWorkspace(), useAccount(), useToday()];
  const [{ run }, goBack] = [useOnlineAction(), useGoBack()];
  const startDay = day ?? today;
  return useDraftedForm<EventValues, EventInput>({
    draftName: `event/${event?.id ?? 'new'}`,
    schema: schemaIn(company.timeZone),
    initial: () => ({
      id: event?.id ?? newId(),
      title: event?.title ?? '',
      times: event
        ? wallTimesOf(event, company.timeZone)
        : { allDay: false, startDay, endDay: startDay, ...hoursFor(startDay, company.timeZone) },
      propertyId: event?.propertyId ?? null,
      assigneeId: event ? event.assigneeId : user.id,
      description: event?.description ?? '',
    }),
    save: (input) =>
      run(async ({ api, written }) =>
        revealEvent(workspace, written('events', await sendEvent(api, input, !event))),
      ),
    onSaved() {
      showNotice(t('schedule.saved'));
      goBack();
    },
    onDiscarded: goBack,
  });
}

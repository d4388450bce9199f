import type { ScheduleEvent } from '@genba/contract';
import { memo, useState, type ReactNode } from 'react';
import { IconRow } from '@/components/base';
import { useEventWhen } from '@/hooks/schedule/event';
import { useAccount } from '@/hooks/workspace';
import { dotted } from '@/utils/formats';
import { EventSheet } from './EventSheet';

/** Opens its own sheet. A teammate's event names the teammate. */
export const EventRow = memo(function EventRow({ item }: { item: ScheduleEvent }): ReactNode {
  // An id, since a list may hand this row another event.
  const [openId, setOpenId] = useState<string | null>(null);
  const { time } = useEventWhen(item);
  const isOwn = item.assigneeId === useAccount().user.id;
  return (
    <>
      <IconRow
        icon="calendar"
        tone={isOwn ? 'primary' : 'secondary'}
        title={item.title}
        subtitle={dotted(time, !isOwn && item.assigneeName, item.propertyName)}
        onPress={() => setOpenId(item.id)}
      />
      {openId === item.id && <EventSheet event={item} onClose={() => setOpenId(null)} />}
    </>
  );
});

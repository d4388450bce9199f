import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Label, RecordList } from '@/components/base';
import { useFormats, useToday } from '@/hooks/formats';
import { useWeek, type ScheduleDay } from '@/hooks/schedule/week';
import { space } from '@/theme';
import { dotted } from '@/utils/formats';
import { EventRow } from './EventRow';

const DayEvents = memo(function DayEvents({ item }: { item: ScheduleDay }): ReactNode {
  const { t } = useTranslation();
  const [name, isToday] = [useFormats().day(item.id), item.id === useToday()];
  return (
    <Column role="group" aria-label={name} gap="xs" style={{ paddingTop: space.xs }}>
      <Label role="heading" aria-level={2} variant="strong" color={isToday ? 'primary' : 'text'}>
        {dotted(isToday && t('common.today'), name)}
      </Label>
      {item.events.map((event) => (
        <EventRow key={event.id} item={event} />
      ))}
    </Column>
  );
});

interface AgendaProps {
  day: string;
  /** All of the day's week, instead of that day alone. */
  wholeWeek: boolean;
  header: ReactNode;
}

/** A card for each day that has events. */
export function Agenda({ day, wholeWeek, header }: AgendaProps): ReactNode {
  const { t } = useTranslation();
  const week = useWeek(day);
  const data = week.data?.filter(
    ({ id, events }) => events.length > 0 && (wholeWeek || id === day),
  );
  return (
    <RecordList
      list={{ ...week, data }}
      Row={DayEvents}
      header={header}
      empty={{
        icon: 'calendar',
        text: t(wholeWeek ? 'schedule.noneThisWeek' : 'schedule.noneThisDay'),
      }}
    />
  );
}

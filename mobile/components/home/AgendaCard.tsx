import { addDays, type ScheduleEvent } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, SectionCard } from '@/components/base';
import { EventRow } from '@/components/schedule/EventRow';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { focusOf } from '@/hooks/schedule/focus';
import { useWorkspace } from '@/hooks/workspace';
import type { HomeSummary } from '@/services/selectors/home';

function DayEvents({ events }: { events: ScheduleEvent[] }): ReactNode {
  const { t } = useTranslation();
  if (events.length > 0) return events.map((event) => <EventRow key={event.id} item={event} />);
  return <Label variant="detail">{t('home.noEvents')}</Label>;
}

/** The user's own events and those with no assignee, today and tomorrow. */
export function AgendaCard({ home }: { home: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormats();
  const { today } = home;
  const workspace = useWorkspace();
  const tomorrow = addDays(today, 1);
  function openThisWeek(): void {
    focusOf(workspace).setState({ day: null });
    navigation.navigate('Tabs', { screen: 'Schedule', params: { view: 'week' } });
  }
  return (
    <SectionCard title={t('home.today', { day: format.day(today) })} onViewAll={openThisWeek}>
      <DayEvents events={home.todaysEvents} />
      <Label role="heading" aria-level={2} variant="strong">
        {t('home.tomorrow', { day: format.day(tomorrow) })}
      </Label>
      <DayEvents events={home.tomorrowsEvents} />
    </SectionCard>
  );
}

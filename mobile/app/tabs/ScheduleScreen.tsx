import { addDays, addMonths } from '@genba/contract';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Page, Pager, Row, Segmented } from '@/components/base';
import { OutboxCount } from '@/components/outbox/OutboxCount';
import { Agenda } from '@/components/schedule/Agenda';
import { MemberFilter } from '@/components/schedule/MemberFilter';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { NotifiedEvent } from '@/components/schedule/NotifiedEvent';
import { useFormats, useToday } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { useScheduleFocus } from '@/hooks/schedule/focus';
import { weekOf } from '@/services/sync/opening-lists';
import type { TabParams } from '@/utils/routes';

const views = ['month', 'week'] as const;

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const [navigation, format, today] = [useAppNavigation(), useFormats(), useToday()];
  const tab = useNavigation<NavigationProp<TabParams, 'Schedule'>>();
  const isWeek = useRoute<RouteProp<TabParams, 'Schedule'>>().params?.view !== 'month';
  const { day, openEventId, set } = useScheduleFocus();
  const [month, week] = [day.slice(0, 7), weekOf(day)];
  // A narrow screen breaks the line at the dash, not inside a day.
  const title = isWeek
    ? [week.from, week.to].map((edge) => format.day(edge).replaceAll(' ', '\u00a0')).join(' – ')
    : format.month(month);

  function step(by: number): void {
    if (isWeek) return set({ day: addDays(day, by * 7) });
    const next = addMonths(month, by);
    set({ day: today.startsWith(next) ? null : `${next}-01` });
  }

  return (
    <Page
      body="list"
      title={t('common.tabs.Schedule')}
      accessories={<OutboxCount />}
      controls={
        <>
          <Segmented
            label={t('schedule.view')}
            options={views.map((value) => ({ value, label: t(`schedule.${value}`) }))}
            value={isWeek ? 'week' : 'month'}
            onChange={(view) => tab.setParams({ view })}
          />
          <Pager title={title} onStep={step} />
        </>
      }
      footer={
        <Button
          grow
          icon="add"
          label={t('schedule.new')}
          onPress={() => navigation.navigate('EventForm', { day })}
        />
      }
    >
      <Agenda
        // Another week or month starts at its top.
        key={title}
        day={day}
        wholeWeek={isWeek}
        header={
          <>
            <Row>
              <MemberFilter />
              {day !== today && (
                <Chip icon="today" label={t('common.today')} onPress={() => set({ day: null })} />
              )}
            </Row>
            {!isWeek && <MonthGrid chosen={day} onChoose={(chosen) => set({ day: chosen })} />}
          </>
        }
      />
      {openEventId && <NotifiedEvent id={openEventId} />}
    </Page>
  );
}

import { day as daySchema, mayEditEvent } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Page } from '@/components/base';
import { EventEditor, NewEvent } from '@/components/schedule/EventEditor';
import { useRecord } from '@/hooks/data/records';
import type { ScreenProps } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, day } = route.params ?? {};
  const loaded = useRecord('events', id);
  const { user } = useAccount();
  if (id === undefined) return <NewEvent day={daySchema.safeParse(day).data} />;
  if (loaded.data && mayEditEvent(loaded.data, user.id)) return <EventEditor event={loaded.data} />;
  return (
    <Page title={t('schedule.edit')}>
      <Loaded from={loaded}>
        {() => <EmptyState icon="lock-closed" tone="neutral" text={t('schedule.notYours')} />}
      </Loaded>
    </Page>
  );
}

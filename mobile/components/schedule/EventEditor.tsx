import type { ScheduleEvent } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage, MemberField, PlaceField, TextField } from '@/components/form';
import { useEventForm } from '@/hooks/schedule/event-form';
import { TimesField } from './TimesField';

export function EventEditor({ event, day }: { event?: ScheduleEvent; day?: string }): ReactNode {
  const { t } = useTranslation();
  const state = useEventForm(event, day);
  const { control } = state.form;
  return (
    <FormPage
      state={state}
      title={t(event ? 'schedule.edit' : 'schedule.new')}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="title" label={t('schedule.title')} />
      <TimesField control={control} />
      <PlaceField control={control} optional />
      <MemberField control={control} name="assigneeId" label={t('common.assignee')} />
      <TextField
        control={control}
        name="description"
        label={t('schedule.description')}
        optional
        multiline
      />
    </FormPage>
  );
}

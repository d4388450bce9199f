import { limits } from '@genba/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, BelowFold, Button, Label, SectionCard } from '@/components/base';
import { DateField, FormPage, PlaceField, TextField } from '@/components/form';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePropertyIndex } from '@/hooks/data/directory';
import { useFormats, useToday } from '@/hooks/formats';
import { useChecklists, useEarlierProblems } from '@/hooks/reports/checklists';
import { useReportForm } from '@/hooks/reports/report-form';
import type { ReportValues } from '@/hooks/reports/report-values';
import type { OutboxEntry } from '@/services/outbox/entries';

import { ItemCard } from './ItemCard';
import { LastTime } from './LastTime';
import { VisitCard } from './VisitCard';

const ITEMS_IN_VIEW = 4;

interface ReportEditorProps {
  start: ReportValues;
  corrected?: OutboxEntry;
}

export function ReportEditor({ start, corrected }: ReportEditorProps): ReactNode {
  const { t } = useTranslation();
  const [format, today] = [useFormats(), useToday()];
  const state = useReportForm(start, corrected);
  const { control, getValues, setValue } = state.form;
  const [propertyId, date, photos] = useWatch({ control, name: ['propertyId', 'date', 'photos'] });
  const { kind, checklist } = getValues();
  const earlier = useEarlierProblems(getValues());
  const property = usePropertyIndex().data?.byId.get(propertyId);
  const { missing } = useChecklists();
  const room = limits.photosPerParent - state.photoCount;
  const progress = { answered: state.answered, total: checklist.length };
  const cards = checklist.map((item, index) => (
    <ItemCard
      key={item.id}
      {...{ state, index, propertyId, room }}
      earlier={earlier.byItem[index]}
    />
  ));
  return (
    <FormPage
      state={state}
      title={t(`reports.title.${kind}`)}
      subtitle={property?.name}
      accessories={
        <Label variant="strong" aria-label={t('reports.progress', progress)}>
          {progress.answered}/{progress.total}
        </Label>
      }
      submitLabel={t('reports.submit')}
      secondary={
        <Button
          grow
          variant="outline"
          label={t('reports.restOk')}
          disabled={progress.answered === progress.total}
          onPress={state.markRestOk}
        />
      }
    >
      {date !== today && (
        <Banner
          icon="calendar"
          text={t('reports.otherDay', { day: format.day(date) })}
          action={{
            label: t('reports.useToday'),
            onPress: () => setValue('date', today, { shouldValidate: true }),
          }}
        />
      )}
      {missing && <Banner text={t('reports.builtInList')} />}
      {corrected ? <PlaceField control={control} /> : <VisitCard state={state} date={date} />}
      {cards.slice(0, ITEMS_IN_VIEW)}
      {earlier.others.map((problem) => (
        <SectionCard key={problem.item.id} title={problem.item.title}>
          <LastTime {...problem} propertyId={propertyId} />
        </SectionCard>
      ))}
      <BelowFold>
        {cards.slice(ITEMS_IN_VIEW)}
        <TextField
          control={control}
          name="note"
          label={t('reports.generalNote')}
          optional
          multiline
        />
        <PhotoField
          control={control}
          name="photos"
          label={t('reports.generalPhotos')}
          limit={photos.length + room}
          optional
        />
        <DateField control={control} name="date" label={t('reports.dateField')} />
      </BelowFold>
    </FormPage>
  );
}

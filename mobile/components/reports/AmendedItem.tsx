import { limits, type Report } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, SectionCard } from '@/components/base';
import { PhotoTray } from '@/components/photos/PhotoTray';
import type { Findings } from '@/services/edits/report';
import { AnswerFields } from './AnswerFields';
import { ItemPhotos } from './ItemPhotos';

interface AmendedItemProps {
  form: UseFormReturn<Findings, unknown, unknown>;
  report: Report;
  index: number;
}

export function AmendedItem({
  form: { control, setValue },
  report,
  index,
}: AmendedItemProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, addedPhotos } = useWatch({ control, name: `checklist.${index}` });
  const addedInAll = useWatch({
    control,
    compute: ({ checklist }: Findings) => checklist.flatMap((item) => item.addedPhotos).length,
  });
  const [isAdding, setAdding] = useState(addedPhotos.length > 0);
  const saved = report.checklist.find((item) => item.id === id)?.photoIds ?? [];
  const room = limits.photosPerParent - report.photoCount - addedInAll;
  return (
    <SectionCard
      title={title}
      accessory={
        !isAdding && (
          <IconButton
            icon="camera-outline"
            label={t('reports.addPhoto')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <AnswerFields control={control} index={index} kind={report.kind} title={title} withNote />
      {saved.length > 0 && <ItemPhotos reportId={report.id} ids={saved} />}
      {isAdding && (
        <PhotoTray
          slot={id}
          ownerReads
          photos={addedPhotos}
          onChange={(next) => setValue(`checklist.${index}.addedPhotos`, next)}
          limit={addedPhotos.length + room}
        />
      )}
    </SectionCard>
  );
}

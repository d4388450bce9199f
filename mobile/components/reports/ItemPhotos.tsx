import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/base';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { useReportPhotos } from '@/hooks/reports/report-item';

/** The photos of one item of a saved report. */
export function ItemPhotos({ reportId, ids }: { reportId: string; ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useReportPhotos(reportId);
  const photos = ids.flatMap((id) => data?.find((photo) => photo.id === id) ?? []);
  if (photos.length > 0 || !error) return <PhotoStrip photos={photos} />;
  return <Label variant="caption">{t('reports.photosNotKept')}</Label>;
}

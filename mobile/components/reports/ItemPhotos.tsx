import type { ReactNode } from 'react';
import { Row } from '@/components/base';
import { RowThumbnail } from '@/components/photos/Picture';
import { useReportPhotos } from '@/hooks/reports/report-item';

export function ItemPhotos({ reportId, ids }: { reportId: string; ids: string[] }): ReactNode {
  const photos = useReportPhotos(reportId).data?.filter(({ id }) => ids.includes(id)) ?? [];
  return (
    <Row wrap>
      {photos.map((photo) => (
        <RowThumbnail key={photo.id} url={photo.thumbnailUrl} />
      ))}
    </Row>
  );
}

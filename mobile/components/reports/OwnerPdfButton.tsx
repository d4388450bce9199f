import type { Report } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedButton } from '@/components/base';
import { useFormats } from '@/hooks/formats';
import { useReportPhotos } from '@/hooks/reports/report-item';
import { OwnerPdfSheet } from './OwnerPdfSheet';

export function OwnerPdfButton({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const [choosing, setChoosing] = useState(false);
  const photos = useReportPhotos(choosing ? report.id : undefined).data ?? [];
  return (
    <>
      <CaptionedButton
        icon="document-text-outline"
        label={t('reports.ownerPdf')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OwnerPdfSheet
          title={[
            report.propertyName,
            t(`reports.title.${report.kind}`),
            format.date(report.date),
          ].join(' ')}
          pathIn={(language) => `/reports/${report.id}/pdf?language=${language}`}
          incomplete={photos.some(({ delivery }) => delivery)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

import type { Report } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  BelowFold,
  Card,
  IconButton,
  IconRow,
  Label,
  Loaded,
  Page,
  Row,
  SectionCard,
} from '@/components/base';
import { CommentComposer, CommentThread } from '@/components/comments/CommentThread';
import { UnsentActions } from '@/components/form';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { ChecklistResult } from '@/components/reports/ChecklistResult';
import { OwnerPdfSheet } from '@/components/reports/OwnerPdfSheet';
import { ReportActions, VoidedBanner } from '@/components/reports/ReportActions';
import { ReportHistory } from '@/components/reports/ReportHistory';
import { useRecord } from '@/hooks/data/records';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import { useReportPhotos } from '@/hooks/reports/report-item';
import { dotted } from '@/utils/formats';

function Summary({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card snug>
      <IconRow
        icon="business"
        title={report.propertyName}
        onPress={() => navigation.push('Property', { id: report.propertyId })}
      >
        <Row role="group" aria-label={t('reports.author')}>
          <Label variant="detail">{t('reports.author')}</Label>
          {report.authorType === 'vendor' ? (
            <Badge tone="secondary" label={t('common.vendor')} />
          ) : (
            <Label variant="detail" color="text">
              {report.authorName}
            </Label>
          )}
        </Row>
      </IconRow>
    </Card>
  );
}

function PdfButton({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const [choosing, setChoosing] = useState(false);
  const photos = useReportPhotos(report.id).data ?? [];
  return (
    <>
      <IconButton
        icon="share-outline"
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

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const { id } = route.params;
  const loaded = useRecord('reports', id);
  const shown = loaded.data;
  const parent = { parentType: 'report', parentId: id } as const;
  return (
    <Page
      body="refresh"
      title={shown ? t(`reports.title.${shown.kind}`) : t('reports.report')}
      subtitle={shown && dotted(shown.propertyName, format.day(shown.date))}
      accessories={shown && !shown.delivery && !shown.voidedAt && <PdfButton report={shown} />}
      footer={shown && <CommentComposer {...parent} place={shown} />}
    >
      <Loaded from={loaded}>
        {(report) => (
          <>
            <VoidedBanner report={report} />
            <UnsentActions
              id={id}
              onCorrect={() => navigation.push('ReportForm', { correct: id })}
            />
            <Summary report={report} />
            <ChecklistResult report={report} />
            {report.note !== '' && (
              <SectionCard title={t('reports.generalNote')}>
                <Label selectable>{report.note}</Label>
              </SectionCard>
            )}
            <PhotoSection parentType="report" parent={report} place={report} />
            <BelowFold>
              <CommentThread {...parent} />
              {!report.delivery && (
                <>
                  <ReportHistory id={id} />
                  <ReportActions report={report} />
                </>
              )}
            </BelowFold>
          </>
        )}
      </Loaded>
    </Page>
  );
}

import type { Report } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconRow, Label, Row } from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';
import { placeName } from '@/utils/formats';

export function ReportSummary({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card snug>
      <IconRow
        icon="business"
        title={placeName(report)}
        onPress={() => navigation.push('Property', { id: report.propertyId })}
      >
        <Row wrap gap="xs" role="group" aria-label={t('reports.author')}>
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

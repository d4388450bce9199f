import type { VisitStanding } from '@genba/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconRow, Label, Row } from '@/components/base';
import { Distance } from '@/components/form';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import type { DueVisit } from '@/hooks/reports/due-visits';
import type { Tone } from '@/theme';
import { placeName } from '@/utils/formats';
import { reportIcons } from './ReportRow';

const tones: Record<VisitStanding['state'], Tone> = {
  never: 'danger',
  overdue: 'danger',
  due: 'warning',
  upcoming: 'success',
  unscheduled: 'neutral',
};

/** A building and when its visit is due. A tap starts that visit's report. */
export const DueRow = memo(function DueRow({ item }: { item: DueVisit }): ReactNode {
  const { t } = useTranslation();
  const [navigation, format] = [useAppNavigation(), useFormats()];
  const { property, kind, lastDay, standing, metres } = item;
  const everyDays = property[`${kind}EveryDays`];
  const when = 'dueOn' in standing && { days: standing.daysLate, day: format.day(standing.dueOn) };
  return (
    <IconRow
      icon={reportIcons[kind]}
      tone={tones[standing.state]}
      title={placeName({ propertyName: property.name })}
      subtitle={lastDay && t('reports.lastVisit', { day: format.day(lastDay) })}
      trailing={metres === null ? undefined : <Distance metres={metres} />}
      onPress={() => navigation.navigate('ReportForm', { propertyId: property.id, kind })}
    >
      <Row wrap>
        <Badge
          tone={tones[standing.state]}
          label={t(`reports.standing.${standing.state}`, { ...when })}
        />
        {everyDays ? (
          <Label variant="caption">{t('reports.every', { days: everyDays })}</Label>
        ) : null}
      </Row>
    </IconRow>
  );
});

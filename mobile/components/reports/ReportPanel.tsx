import { reportKinds } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, PageFooter, Segmented } from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';
import type { ReportNarrowing } from '@/hooks/reports/report-list';
import { space } from '@/theme';
import type { WorkListScope } from '@/utils/routes';
import { DraftRows } from './DraftRows';
import { DueList } from './DueList';
import { MonthList } from './MonthList';

const views = ['filed', ...reportKinds] as const;

export function ReportPanel(scope: WorkListScope): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof views)[number]>('filed');
  const [narrowing, setNarrowing] = useState<ReportNarrowing>({ propertyId: scope.propertyId });
  const fixedProperty = scope.propertyId !== undefined;
  const propertyId = view === 'filed' ? narrowing.propertyId : undefined;
  const header = (
    <>
      <DraftRows
        propertyId={scope.propertyId}
        onOpen={(visit) => navigation.navigate('ReportForm', visit)}
      />
      {!fixedProperty && (
        <Card style={styles.views}>
          <Segmented
            label={t('reports.view')}
            options={views.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Card>
      )}
    </>
  );
  return (
    <>
      {view !== 'filed' ? (
        <DueList kind={view} header={header} />
      ) : (
        <MonthList {...{ header, narrowing, fixedProperty }} onNarrow={setNarrowing} />
      )}
      <PageFooter>
        {reportKinds.map((kind) => (
          <Button
            key={kind}
            grow
            variant={kind === 'patrol' ? 'filled' : 'outline'}

            label={t(`reports.start.${kind}`)}
            onPress={() => navigation.navigate('ReportForm', { propertyId, kind })}
          />
        ))}
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({ views: { marginTop: space.xs, padding: space.xs } });

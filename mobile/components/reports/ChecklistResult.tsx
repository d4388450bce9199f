import { checkResults, type CheckResult, type ChecklistItem, type Report } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Column,
  Icon,
  Label,
  Row,
  SectionCard,
  type IconName,
} from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';
import { useItemRepairs } from '@/hooks/reports/item-repairs';
import type { Shown } from '@/services/cache/overlay';
import { resultTones } from './AnswerFields';
import { ItemPhotos } from './ItemPhotos';
import { LinkedRepairs } from './LinkedRepairs';

const resultIcons: Record<CheckResult, IconName> = {
  ok: 'checkmark-circle',
  problem: 'alert-circle',
  na: 'remove-circle',
};

interface ItemResultProps {
  report: Report;
  item: ChecklistItem;
  repairs: Shown<'repairs'>[];
}

function ItemResult({ report, item, repairs }: ItemResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: reportId, propertyId, voidedAt } = report;
  const tone = resultTones[item.result] ?? 'neutral';
  const needsRepair =
    item.result === 'problem' && !voidedAt && repairs.every(({ status }) => status === 'cancelled');
  return (
    <Row role="group" aria-label={item.title} style={styles.top}>
      <Icon name={resultIcons[item.result]} size={22} color={tone} />
      <Column grow gap="xs">
        <Row style={styles.top}>
          <Label bold={item.result === 'problem'} style={styles.title}>
            {item.title}
          </Label>
          <Label variant="detail" bold color={tone}>
            {t(`terms.checkResult.${item.result}`)}
          </Label>
        </Row>
        {item.note && (
          <Label selectable color="textSoft">
            {item.note}
          </Label>
        )}
        {item.photoIds.length > 0 && <ItemPhotos reportId={reportId} ids={item.photoIds} />}
        <LinkedRepairs repairs={repairs} />
        {needsRepair && (
          <Row>
            <Button
              variant="plain"
              icon="construct"
              label={t('reports.startRepair')}
              onPress={() =>
                navigation.push('RepairIntake', { propertyId, reportId, reportItemId: item.id })
              }
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** The items that have something to tell, and the rest on request. */
export function ChecklistResult({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const repairsOf = useItemRepairs(report);
  const [showsAll, setShowsAll] = useState(false);
  const { checklist } = report;
  const telling = checklist.filter(
    ({ id, result, note, photoIds }) =>
      result === 'problem' || note || photoIds.length > 0 || repairsOf(id).length > 0,
  );
  return (
    <SectionCard title={t('reports.results')}>
      <Row wrap gap="xs">
        {checkResults.map((result) => {
          const total = checklist.filter((item) => item.result === result).length;
          const label = `${t(`terms.checkResult.${result}`)} ${total}`;
          return total > 0 && <Badge key={result} tone={resultTones[result]} label={label} />;
        })}
        {checklist.length === 0 && <Label variant="detail">{t('reports.noChecklist')}</Label>}
      </Row>
      {(showsAll ? checklist : telling).map((item) => (
        <ItemResult key={item.id} report={report} item={item} repairs={repairsOf(item.id)} />
      ))}
      {telling.length < checklist.length && (
        <Button
          variant="plain"
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          label={
            showsAll ? t('reports.showFewer') : t('reports.showAll', { total: checklist.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, title: { flex: 1 } });

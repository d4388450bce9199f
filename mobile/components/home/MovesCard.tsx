import type { Home } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Label, Row, SectionCard } from '@/components/base';
import { CaseRow } from '@/components/cases/CaseRow';
import { useUpcomingMoves } from '@/hooks/home/agenda';
import { useAppNavigation } from '@/hooks/navigation';
import type { Cached } from '@/services/cache/entry-store';

/** The soonest moves of the next 14 days, and a way into each kind's whole list. */
export function MovesCard({ answer }: { answer: Cached<Home> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { soonest, totals } = useUpcomingMoves(answer);
  return (
    <SectionCard title={t('home.moves')}>
      <Row wrap style={{ rowGap: 0 }}>
        <Chip
          icon="enter-outline"
          label={
            totals ? t('home.moveIns', { total: totals.moveIns }) : t('common.workLists.move-in')
          }
          onPress={() => navigation.navigate('WorkList', { list: 'move-in', preset: 'upcoming' })}
        />
        <Chip
          icon="exit-outline"
          label={
            totals ? t('home.moveOuts', { total: totals.moveOuts }) : t('common.workLists.move-out')
          }
          onPress={() => navigation.navigate('WorkList', { list: 'move-out', preset: 'upcoming' })}
        />
      </Row>
      {soonest.map((move) => (
        <CaseRow key={move.id} item={move} />
      ))}
      {soonest.length === 0 && <Label variant="detail">{t('home.noMoves')}</Label>}
    </SectionCard>
  );
}

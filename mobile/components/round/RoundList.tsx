import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Label, RecordList } from '@/components/base';
import { PinOfferCard } from '@/components/properties/PinOfferCard';
import type { TodaysRound } from '@/hooks/round/round';
import { isDoneToday } from '@/services/selectors/visits';
import { RoundTools } from './RoundTools';
import { RoundStops, StopCard } from './StopCard';

/** The stops ahead come first, so the next one is always at the top. Editing shows the plain order. */
export function RoundList({
  round,
  isEditing,
}: {
  round: TodaysRound;
  isEditing: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { visits = [], doneCount, position } = round;
  const ahead = visits.filter((visit) => !isDoneToday(visit));
  const shown = isEditing ? visits : [...ahead, ...visits.filter(isDoneToday)];
  const unpinned = ahead.filter(({ property }) => property.lat === null).length;
  return (
    <RoundStops value={{ visits, isEditing }}>
      <RecordList
        list={{ data: round.visits && shown, error: null, retry() {} }}
        Row={StopCard}
        subject={`${doneCount}/${isEditing}`}
        empty={{ icon: 'walk', text: t('visits.round.empty'), hint: t('visits.round.emptyHint') }}
        header={
          <>
            <PinOfferCard />
            {position && (
              <Banner tone="primary" icon="locate" text={t(`visits.round.${position}`)} />
            )}
            {isEditing && <RoundTools visits={visits} />}
            {!position && doneCount === 0 && unpinned > 0 && (
              <Label variant="caption">{t('visits.round.unpinned', { total: unpinned })}</Label>
            )}
          </>
        }
      />
    </RoundStops>
  );
}

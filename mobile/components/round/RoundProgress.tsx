import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Label, ProgressBar, Row } from '@/components/base';
import type { TodaysRound } from '@/hooks/round/round';

export function RoundProgress({ round }: { round: TodaysRound }): ReactNode {
  const { t } = useTranslation();
  const total = round.visits?.length ?? 0;
  const label = t('visits.round.progress', { done: round.doneCount, total });
  return (
    <Row>
      <Column grow>
        <ProgressBar fraction={round.doneCount / total} label={label} />
      </Column>
      <Label variant="strong" maxFontSizeMultiplier={1.4}>
        {label}
      </Label>
    </Row>
  );
}

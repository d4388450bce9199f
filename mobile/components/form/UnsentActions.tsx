import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row } from '@/components/base';
import { useOutboxEntry } from '@/hooks/data/outbox';
import { useGoBack } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, describeFailure, showFailure } from '@/services/feedback';
import { isRevocable } from '@/services/outbox/entries';

/** On the screen of a record that has not arrived: why not, and what can still be done about it. */
export function UnsentActions({ id, onCorrect }: { id: string; onCorrect: () => void }): ReactNode {
  const { t } = useTranslation();
  const { ledger } = useWorkspace();
  const goBack = useGoBack();
  const step = useOutboxEntry(id)?.steps[0];
  if (!step || step.state === 'delivered') return null;

  async function withdraw(): Promise<void> {
    const question = {
      title: t('common.withdrawQuestion'),
      action: t('common.withdraw'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await ledger.discard(id);
    goBack();
  }

  return (
    <>
      {step.refusal ? (
        <Banner tone="danger" icon="alert-circle" text={describeFailure(step.refusal)} />
      ) : (
        <Banner icon="time" text={t('common.sendsByItself')} />
      )}
      {isRevocable(step) && (
        <Row>
          <Button grow variant="outline" label={t('common.correct')} onPress={onCorrect} />
          <Button
            grow
            variant="outline"
            tone="danger"
            label={t('common.withdraw')}
            onPress={() => void withdraw().catch(showFailure)}
          />
        </Row>
      )}
    </>
  );
}

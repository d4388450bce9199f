import { repairStatuses, type Repair, type RepairStatus } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceSheet, IconRow } from '@/components/base';
import { MemberSheet } from '@/components/form';
import { useRepairChanges } from '@/hooks/repairs/changes';
import { confirm } from '@/services/feedback';

/** Status and assignee, each changed in two taps. */
export function RepairProgress({ repair }: { repair: Repair }): ReactNode {
  const { t } = useTranslation();
  const { change } = useRepairChanges(repair.id);
  // The version that the user was looking at, not one that arrives while the sheet is open.
  const [choosing, setChoosing] = useState<{
    field: 'status' | 'assigneeId';
    version: number;
  } | null>(null);
  const close = (): void => setChoosing(null);
  const { status, assigneeId, assigneeName, version } = repair;
  async function changeStatus(seen: number, next: RepairStatus): Promise<void> {
    const question = {
      title: t('repairs.cancelQuestion'),
      action: t('repairs.cancelAnswer'),
      decline: t('repairs.keepOpen'),
      destructive: true,
    };
    if (next !== 'cancelled' || (await confirm(question)))
      await change({ version: seen, status: next });
  }
  return (
    <Card snug>
      <IconRow
        icon="flag"
        title={t(`terms.repairStatus.${status}`)}
        subtitle={t('repairs.fields.status')}
        onPress={() => setChoosing({ field: 'status', version })}
      />
      <IconRow
        icon="person"
        tone="secondary"
        title={assigneeName ?? t('common.unassigned')}
        subtitle={t('common.assignee')}
        onPress={() => setChoosing({ field: 'assigneeId', version })}
      />
      {choosing?.field === 'status' && (
        <ChoiceSheet
          title={t('repairs.fields.status')}
          options={repairStatuses.map((value) => ({
            value,
            label: t(`terms.repairStatus.${value}`),
          }))}
          value={status}
          onChoose={(next) => void changeStatus(choosing.version, next)}
          onClose={close}
        />
      )}
      {choosing?.field === 'assigneeId' && (
        <MemberSheet
          title={t('common.assignee')}
          noneLabel={t('common.unassigned')}
          value={assigneeId}
          onChoose={(next) => void change({ version: choosing.version, assigneeId: next })}
          onClose={close}
        />
      )}
    </Card>
  );
}

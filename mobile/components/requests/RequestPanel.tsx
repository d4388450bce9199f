import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipBar, PageFooter, RecordList } from '@/components/base';
import { usePagedRecords } from '@/hooks/data/records';
import { useAppNavigation } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import { RequestRow } from './RequestRow';

const boxes = ['mine', 'to_approve'] as const;

export function RequestPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isApprover = useAccount().user.role === 'approver';
  const [chosen, setChosen] = useState<(typeof boxes)[number]>('to_approve');
  const box = isApprover ? chosen : 'mine';
  return (
    <>
      <RecordList
        list={usePagedRecords('requests', { box })}
        Row={RequestRow}
        empty={{ icon: 'receipt', text: t(`requests.none.${box}`) }}
        header={
          <ChipBar>
            {boxes.slice(0, isApprover ? 2 : 1).map((name) => (
              <Chip
                key={name}
                label={t(`requests.boxes.${name}`)}
                selected={name === box}
                onPress={() => setChosen(name)}
              />
            ))}
          </ChipBar>
        }
      />
      <PageFooter>
        <Button
          grow
          icon="add"
          label={t('requests.new')}
          onPress={() => navigation.navigate('RequestForm')}
        />
      </PageFooter>
    </>
  );
}

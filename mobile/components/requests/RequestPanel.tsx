import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Label, PageFooter, RecordList, Segmented } from '@/components/base';
import { usePagedRecords } from '@/hooks/data/records';
import { useAppNavigation } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import { space } from '@/theme';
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
        empty={{
          icon: 'receipt',
          text: t(`requests.none.${box}`),
          hint: t(`requests.noneHint.${box}`),
        }}
        header={
          isApprover ? (
            <Card style={styles.boxes}>
              <Segmented
                label={t('common.workLists.approvals')}
                options={boxes.map((value) => ({ value, label: t(`requests.boxes.${value}`) }))}
                value={box}
                onChange={setChosen}
              />
            </Card>
          ) : (
            <Label role="heading" aria-level={2} variant="detail" bold style={styles.boxes}>
              {t('requests.boxes.mine')}
            </Label>
          )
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

const styles = StyleSheet.create({ boxes: { marginTop: space.xs, padding: space.xs } });

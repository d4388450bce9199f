import { memo, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CheckRow, Fault, IconButton, Label, Row, SectionCard } from '@/components/base';
import { PhotoTray } from '@/components/photos/PhotoTray';
import { useAppNavigation } from '@/hooks/navigation';
import type { ItemPast } from '@/hooks/reports/earlier-visits';
import { useItemRepairs } from '@/hooks/reports/item-repairs';
import type { ReportForm } from '@/hooks/reports/report-form';
import { isUndescribed } from '@/hooks/reports/report-values';
import { AnswerFields } from './AnswerFields';
import { LastTime } from './LastTime';
import { LinkedRepairs } from './LinkedRepairs';

interface ItemProps extends Pick<ReportForm, 'form' | 'propertyId'> {
  index: number;
  past: ItemPast;
}

/** A repair can name only a saved report, so it follows Submit. An urgent one goes ahead alone. */
function RepairOffer({ form: { control }, index, propertyId, past }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wanted = useController({ control, name: `checklist.${index}.repairWanted` }).field;
  const [id, reportItemId] = useWatch({ control, name: ['id', `checklist.${index}.id`] });
  const repairs = useItemRepairs({ id, propertyId }, { openOnly: true })(reportItemId);
  if (repairs.length > 0) return <LinkedRepairs repairs={repairs} />;

  function fileNow(): void {
    wanted.onChange(false);
    navigation.push('RepairIntake', { propertyId, reportItemId });
  }
  return (
    <View>
      {past.faults.length > 0 && <Label variant="detail">{t('reports.alreadyLogged')}</Label>}
      <CheckRow
        label={t('reports.startRepair')}
        checked={wanted.value}
        onChange={wanted.onChange}
      />
      {wanted.value && (
        <Row wrap style={styles.follows}>
          <Label variant="detail">{t('reports.repairFollows')}</Label>
          <Button variant="plain" tone="danger" label={t('reports.repairNow')} onPress={fileNow} />
        </Row>
      )}
    </View>
  );
}

interface ItemCardProps extends ItemProps, Pick<ReportForm, 'pointedOut'> {
  /** How many more photos the report can take. */
  room: number;
}

export const ItemCard = memo(function ItemCard(card: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { room, pointedOut, ...props } = card;
  const { form, index, propertyId, past } = props;
  const { control, setValue } = form;
  const item = useWatch({ control, name: `checklist.${index}` });
  const { id, title, result, note, photos, detailed } = item;
  // Those of the last visit are shown with it.
  const olderFaults = past.faults.filter((fault) => fault.reportItemId !== past.problem?.item.id);
  const [isOpen, setOpen] = useState(false);
  const hasDetail = detailed || result === 'problem' || note !== '' || photos.length > 0;
  // It never closes again: that would take away the keyboard, or a photo that is being prepared.
  if (hasDetail && !isOpen) setOpen(true);
  const lack =
    (pointedOut !== null && result === null && t('reports.needsAnswer')) ||
    (pointedOut === 'details' && isUndescribed(item) && t('reports.needsDetail'));
  return (
    <SectionCard
      title={title}
      accessory={
        !isOpen && (
          <IconButton
            icon="camera-outline"
            label={t('reports.addDetail')}
            onPress={() => setValue(`checklist.${index}.detailed`, true)}
          />
        )
      }
    >
      {past.problem && <LastTime {...past.problem} propertyId={propertyId} />}
      {olderFaults.length > 0 && <LinkedRepairs repairs={olderFaults} />}
      <AnswerFields
        control={control}
        index={index}
        title={title}
        withNote={isOpen}
        knownProblem={past.problem?.item.note ?? undefined}
      />
      {lack && (
        <Fault>
          <Label variant="detail" bold color="danger">
            {lack}
          </Label>
        </Fault>
      )}
      {isOpen && (
        <PhotoTray
          slot={id}
          ownerReads
          photos={photos}
          onChange={(next) => setValue(`checklist.${index}.photos`, next)}
          limit={photos.length + room}
        />
      )}
      {result === 'problem' && <RepairOffer {...props} />}
    </SectionCard>
  );
});

const styles = StyleSheet.create({ follows: { justifyContent: 'space-between', rowGap: 0 } });

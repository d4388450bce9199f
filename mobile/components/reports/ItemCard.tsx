import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Fault, IconButton, Label, Row, SectionCard } from '@/components/base';
import { PhotoTray } from '@/components/photos/PhotoTray';
import { useAppNavigation } from '@/hooks/navigation';
import type { EarlierProblem } from '@/hooks/reports/checklists';
import { useItemRepairs } from '@/hooks/reports/item-repairs';
import type { ReportForm } from '@/hooks/reports/report-form';
import { AnswerFields } from './AnswerFields';
import { LastTime } from './LastTime';
import { LinkedRepairs } from './LinkedRepairs';

interface ItemProps {
  propertyId: string;
  state: ReportForm;
  index: number;
}

/** A repair can name only a saved report, so it follows Submit. An urgent one goes ahead alone. */
function RepairOffer({ state: { form, knownFaults }, index, propertyId }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, getValues } = form;
  const wanted = useController({ control, name: `checklist.${index}.repairWanted` }).field;
  const reportItemId = getValues(`checklist.${index}.id`);
  const repairs = useItemRepairs({ id: getValues('id'), propertyId }, { openOnly: true });
  if (repairs(reportItemId).length > 0) return <LinkedRepairs repairs={repairs(reportItemId)} />;

  function fileNow(): void {
    wanted.onChange(false);
    navigation.push('RepairIntake', { propertyId, reportItemId });
  }
  return (
    <View>
      {Boolean(knownFaults[index]?.length) && (
        <Label variant="detail">{t('reports.alreadyLogged')}</Label>
      )}
      <Row>
        <Chip
          icon={wanted.value ? 'checkmark' : 'construct'}
          label={t('reports.startRepair')}
          selected={wanted.value}
          onPress={() => wanted.onChange(!wanted.value)}
        />
      </Row>
      {wanted.value && (
        <Row>
          <Label variant="detail" style={styles.hint}>
            {t('reports.repairFollows')}
          </Label>
          <Button variant="plain" tone="danger" label={t('reports.repairNow')} onPress={fileNow} />
        </Row>
      )}
    </View>
  );
}

interface ItemCardProps extends ItemProps {
  earlier: EarlierProblem | undefined;
  /** How many more photos the report can take. */
  room: number;
}

export function ItemCard({ earlier, room, ...props }: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { state, index, propertyId } = props;
  const { control, setValue } = state.form;
  const { id, title, result, note, detailed } = useWatch({ control, name: `checklist.${index}` });
  const photos = useController({ control, name: `checklist.${index}.photos` }).field;
  // Those of the last visit are shown with it.
  const olderFaults = (state.knownFaults[index] ?? []).filter(
    ({ reportItemId }) => reportItemId !== earlier?.item.id,
  );
  const [isOpen, setOpen] = useState(false);
  const hasDetail = detailed || result === 'problem' || note !== '' || photos.value.length > 0;
  // It never closes again: that would take away the keyboard, or a photo that is being prepared.
  if (hasDetail && !isOpen) setOpen(true);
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
      {earlier && <LastTime {...earlier} propertyId={propertyId} />}
      <LinkedRepairs repairs={olderFaults} />
      <AnswerFields control={control} index={index} title={title} withNote={isOpen} />
      {state.pointsOutGaps && result === null && (
        <Fault>
          <Label variant="detail" bold color="danger">
            {t('reports.needsAnswer')}
          </Label>
        </Fault>
      )}
      {isOpen && (
        <PhotoTray
          slot={id}
          photos={photos.value}
          onChange={photos.onChange}
          limit={photos.value.length + room}
        />
      )}
      {result === 'problem' && <RepairOffer {...props} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});

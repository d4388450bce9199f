import { formatDistance, metresTo } from '@genba/contract';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, IconRow, Label, Loaded, SearchBox, Sheet } from '@/components/base';
import { usePropertyIndex } from '@/hooks/data/directory';
import { nearestFirst, usePosition } from '@/hooks/forms/places';
import { dotted } from '@/utils/formats';

interface PropertySheetProps {
  onChoose: (propertyId: string | null) => void;
  onClose: () => void;
  /** Offers "no property" under this label. */
  noneLabel?: string;
}

/** Picks a property: the nearest first where the position is known, else by name. */
export function PropertySheet({ onChoose, onClose, noneLabel }: PropertySheetProps): ReactNode {
  const { t } = useTranslation();
  const properties = usePropertyIndex();
  const { position } = usePosition();
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed);
  const index = properties.data;
  const ordered = useMemo(
    () => (!index ? [] : position ? nearestFirst(index.byName(), position) : index.byName()),
    [index, position],
  );
  function choose(propertyId: string | null): void {
    onClose();
    onChoose(propertyId);
  }
  return (
    <Sheet tall title={t('places.choose')} onClose={onClose}>
      <SearchBox placeholder={t('places.search')} value={typed} onChange={setTyped} />
      {noneLabel && (
        <IconRow icon="remove" tone="neutral" title={noneLabel} onPress={() => choose(null)} />
      )}
      <Loaded from={properties}>
        {({ search }) => (
          <FlashList
            data={search(ordered, searched)}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<EmptyState icon="search" text={t('common.noMatches')} />}
            renderItem={({ item }) => {
              const metres = position && metresTo(item, position);
              return (
                <IconRow
                  icon="business"
                  title={item.name}
                  subtitle={dotted(item.code, item.address)}
                  trailing={
                    metres === null ? undefined : (
                      <Label bold color="primary">
                        {formatDistance(metres)}
                      </Label>
                    )
                  }
                  onPress={() => choose(item.id)}
                />
              );
            }}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

interface PropertyChipProps {
  value: string | undefined;
  onChange: (propertyId: string | undefined) => void;
}

/** Narrows a list to one property. */
export function PropertyChip({ value, onChange }: PropertyChipProps): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const name = usePropertyIndex().data?.byId.get(value ?? '')?.name;
  return (
    <>
      <Chip
        icon="business"
        label={name ?? t('common.property')}
        selected={value !== undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PropertySheet
          noneLabel={t('places.anyProperty')}
          onChoose={(id) => onChange(id ?? undefined)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

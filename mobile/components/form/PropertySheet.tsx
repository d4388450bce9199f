import { metresTo, type Position, type Property } from '@genba/contract';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, IconRow, Loaded, SearchBox, Sheet } from '@/components/base';
import { usePropertyIndex } from '@/hooks/data/directory';
import { useOfferedProperties } from '@/hooks/forms/offered-properties';
import { dotted } from '@/utils/formats';
import { Distance } from './Distance';

interface OfferProps {
  property: Property;
  position: Position | null;
  isRecent: boolean;
  onChoose: (propertyId: string) => void;
}

function Offer({ property, position, isRecent, onChoose }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const metres = position && metresTo(property, position);
  return (
    <IconRow
      icon={isRecent ? 'time-outline' : 'business'}
      tone="neutral"
      title={property.name}
      subtitle={dotted(isRecent && t('places.recent'), property.code, property.address)}
      trailing={metres === null ? undefined : <Distance metres={metres} />}
      onPress={() => onChoose(property.id)}
    />
  );
}

/** The nearest and the recent buildings, one tap away. */
export function LikelyProperties({ onChoose }: Pick<OfferProps, 'onChoose'>): ReactNode {
  const { likely, recentIds, position } = useOfferedProperties();
  return likely.map((property) => (
    <Offer
      key={property.id}
      {...{ property, position, onChoose }}
      isRecent={recentIds.includes(property.id)}
    />
  ));
}

interface PropertySheetProps {
  onChoose: (propertyId: string | null) => void;
  onClose: () => void;
  /** Offers "no property" under this label. */
  noneLabel?: string;
}

export function PropertySheet({ onChoose, onClose, noneLabel }: PropertySheetProps): ReactNode {
  const { t } = useTranslation();
  const properties = usePropertyIndex();
  const { all, recentIds, position } = useOfferedProperties();
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed);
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
            data={search(all, searched)}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                text={t(all.length > 0 ? 'common.noMatches' : 'properties.none')}
              />
            }
            renderItem={({ item }) => (
              <Offer
                property={item}
                position={position}
                isRecent={recentIds.includes(item.id)}
                onChoose={choose}
              />
            )}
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

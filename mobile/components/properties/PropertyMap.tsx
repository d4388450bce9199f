import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Loaded } from '@/components/base';
import { usePosition } from '@/hooks/forms/places';
import { useBrowsedProperties, type PropertyControls } from '@/hooks/properties/browse';
import { isPlaced, usePropertyMap, type Placed } from '@/hooks/properties/map';
import { useOnline } from '@/hooks/workspace';
import { mapboxToken } from '@/services/device/hosting';
import type { MapMarker } from '@/services/device/map-surface';
import { MapEngine } from '@/services/device/MapEngine';
import { radius, space, themedStyles } from '@/theme';
import { dotted } from '@/utils/formats';
import { cameraAround, roomForNames, STREET_ZOOM, type Size } from '@/utils/map-geometry';
import { MapControls } from './MapControls';
import { Pin, YouAreHere } from './MapPins';
import { MapToolbar, TOOLBAR_HEIGHT } from './MapToolbar';
import { PlainGround } from './PlainGround';
import { ScopeBar, useEmptyProperties } from './ScopeBar';

interface PinnedProps {
  places: Placed[];
  unplaced: number;
  size: Size;
  subject: string;
}

function Pinned({ places, unplaced, size, subject }: PinnedProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = usePropertyMap(places, size, subject);
  const { position, locate } = usePosition();
  const streets = useOnline() && mapboxToken !== null;

  const named = roomForNames(
    map.clusters.map(([first]) => first),
    map.camera.zoom,
  );
  const markers: MapMarker[] = map.clusters.map((cluster, index) => {
    const [{ id, lat, lng }] = cluster;
    const view = (
      <Pin
        cluster={cluster}
        chosen={id === map.previewed[0]?.id}
        named={named[index]}
        onPress={() => map.open(cluster)}
      />
    );
    return { key: id, lat, lng, view };
  });
  if (position) markers.unshift({ key: 'you', behind: true, ...position, view: <YouAreHere /> });
  const { camera, moveTo: onMoved, closePreview: onPressGround } = map;
  const surface = { camera, size, markers, onMoved, onPressGround };

  return (
    <>
      <View style={styles.surface}>
        <MapEngine {...surface} streets={streets} fallback={<PlainGround {...surface} />} />
        <MapControls
          map={map}
          streets={streets}
          position={position}
          note={dotted(
            !streets && t('properties.map.plain'),
            unplaced > 0 && t('properties.map.unplaced', { total: unplaced }),
          )}
        />
      </View>
      <MapToolbar
        map={map}
        locate={locate}
        onShowAll={() => map.moveTo(cameraAround(places, size, STREET_ZOOM))}
      />
    </>
  );
}

/** The properties that the search and the filter leave, as pins. */
export const PropertyMap = memo(function PropertyMap({
  query,
  change,
}: PropertyControls): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const browsed = useBrowsedProperties({ ...query, sort: 'code' });
  const empty = useEmptyProperties(browsed, change);
  const places = useMemo(() => browsed.data?.filter(isPlaced) ?? [], [browsed.data]);
  return (
    <View style={styles.page}>
      <ScopeBar total={browsed.data?.length} mineOnly={query.mineOnly} change={change} />
      <View
        testID="map"
        style={styles.ground}
        // A hidden tab may measure nothing.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 &&
          setSize({ width: layout.width, height: layout.height - TOOLBAR_HEIGHT })
        }
      >
        <Loaded from={browsed}>
          {({ length }) => {
            if (length === 0) return <EmptyState {...empty} />;
            if (places.length === 0) {
              return <EmptyState icon="location" text={t('properties.map.nonePlaced')} />;
            }
            const subject = `${query.mineOnly}/${query.typed}`;
            return (
              size && <Pinned {...{ places, size, subject }} unplaced={length - places.length} />
            );
          }}
        </Loaded>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  surface: { flex: 1, overflow: 'hidden' },
  ground: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.tint.success,
  },
}));

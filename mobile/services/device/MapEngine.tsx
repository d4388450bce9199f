import { lazy, Suspense, type ReactNode } from 'react';
import { mapboxToken } from './hosting';
import type { EngineProps } from './map-surface';

const MapboxSurface = lazy(async () => {
  const { MapboxSurface: Surface, startMapbox } = await import('./MapboxSurface');
  await startMapbox(mapboxToken);
  return { default: Surface };
});

/** Mapbox's view throws on Android without a token, whatever its style, so it is only for streets. */
export function MapEngine(props: EngineProps): ReactNode {
  if (!props.streets) return props.fallback;
  return (
    <Suspense>
      <MapboxSurface {...props} />
    </Suspense>
  );
}

import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useColorScheme } from 'react-native';
import { i18n } from '@/locales';
import { MAX_ZOOM, MIN_ZOOM } from '@/utils/map-geometry';
import { mapboxToken } from './hosting';
import { CAMERA_GLIDE_MS, mapboxStyleFor, type EngineProps, type MapMarker } from './map-surface';

/** The build copies MapLibre here, since its worker does not survive bundling. */
const VENDOR = '/app/vendor/maplibre-gl/maplibre-gl';
const CREDIT =
  '<a href="https://www.mapbox.com/about/maps/" target="_blank">© Mapbox</a> ' +
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a> ' +
  '<a href="https://apps.mapbox.com/feedback/" target="_blank">Improve this map</a>';
/** Mapbox's terms want its logo on its tiles. Its own stylesheet holds the drawing. */
const LOGO_STYLES = 'https://api.mapbox.com/mapbox-gl-js/v1.13.3/mapbox-gl.css';
/** With nothing to draw, the page's own ground shows through and nothing is fetched. */
const NO_STREETS: MapLibre.StyleSpecification = { version: 8, sources: {}, layers: [] };

interface Running {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

let loading: Promise<typeof MapLibre> | undefined;

async function loadLibrary(): Promise<typeof MapLibre> {
  const styled = new Promise((onload, onerror) => {
    const link = { rel: 'stylesheet', href: `${VENDOR}.css`, onload, onerror };
    document.head.append(Object.assign(document.createElement('link'), link));
  });
  const url = `${VENDOR}.mjs`;
  const library = import(/* @metro-ignore */ url) as Promise<typeof MapLibre>;
  return (await Promise.all([library, styled]))[0];
}

function streetsIn(style: string): MapLibre.StyleSpecification {
  const tile = `https://api.mapbox.com/styles/v1/${style}/tiles/512/{z}/{x}/{y}@2x`;
  const tiles = [`${tile}?access_token=${mapboxToken}`];
  return {
    version: 8,
    sources: { streets: { type: 'raster', tiles, tileSize: 512, attribution: CREDIT } },
    layers: [{ id: 'streets', type: 'raster', source: 'streets' }],
  };
}

function MapboxLogo(): ReactNode {
  return (
    <div style={{ position: 'absolute', left: 10, bottom: 30 }}>
      <link rel="stylesheet" href={LOGO_STYLES} />
      <a
        className="mapboxgl-ctrl-logo"
        href="https://www.mapbox.com/"
        target="_blank"
        rel="noreferrer"
        aria-label="Mapbox"
      />
    </div>
  );
}

function Marker(props: Running & Omit<MapMarker, 'key'>): ReactNode {
  const { library, map, lat, lng, view, behind } = props;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    Object.assign(element.style, behind ? { pointerEvents: 'none' } : { zIndex: 1 });
    const marker = new library.Marker({ element }).setLngLat({ lng, lat }).addTo(map);
    return () => void marker.remove();
  }, [library, map, element, lat, lng, behind]);
  return createPortal(view, element);
}

export function MapEngine(props: EngineProps): ReactNode {
  const { camera, markers, streets, onMoved, onPressGround, fallback } = props;
  const mapboxStyle = mapboxStyleFor(useColorScheme());
  const [running, setRunning] = useState<Running | 'failed'>();
  const map = running === 'failed' ? undefined : running?.map;
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef(camera);

  const report = useEffectEvent((moved: MapLibre.Map) => {
    const { lat, lng } = moved.getCenter();
    shown.current = { lat, lng, zoom: moved.getZoom() };
    onMoved(shown.current);
  });
  const pressGround = useEffectEvent(onPressGround);

  useEffect(() => {
    let wanted = true;
    let opened: MapLibre.Map | undefined;
    function open(library: typeof MapLibre): void {
      if (!wanted || !container.current) return;
      const fresh = new library.Map({
        container: container.current,
        center: shown.current,
        zoom: shown.current.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        dragRotate: false,
        touchPitch: false,
        renderWorldCopies: false,
        attributionControl: { compact: false },
        locale: { 'Map.Title': i18n.t('properties.map.label') },
        // A token that is restricted to this site is checked against the referrer.
        transformRequest: (url) => ({ url, referrerPolicy: 'origin' }),
      });
      opened = fresh;
      fresh.touchZoomRotate.disableRotation();
      fresh.keyboard.disableRotation();
      fresh.on('moveend', (event) => !('byApp' in event) && report(fresh));
      fresh.on('click', ({ originalEvent }) => {
        if (originalEvent.target === fresh.getCanvas()) pressGround();
      });
      setRunning({ library, map: fresh });
    }
    // It fails without WebGL, and without signal when the browser has not kept the library.
    (loading ??= loadLibrary()).then(open).catch(() => setRunning('failed'));
    return () => {
      wanted = false;
      opened?.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(streets ? streetsIn(mapboxStyle) : NO_STREETS, { diff: false });
  }, [map, streets, mapboxStyle]);

  useEffect(() => {
    if (camera === shown.current) return;
    shown.current = camera;
    map?.easeTo({ center: camera, zoom: camera.zoom, duration: CAMERA_GLIDE_MS }, { byApp: true });
  }, [map, camera]);

  if (running === 'failed') return fallback;
  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {streets && <MapboxLogo />}
      {running &&
        markers.map(({ key, ...marker }) => <Marker key={key} {...running} {...marker} />)}
    </>
  );
}

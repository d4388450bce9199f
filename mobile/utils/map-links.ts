import type { Property } from '@genba/contract';

export type MapPlace = Pick<Property, 'name' | 'address' | 'lat' | 'lng'>;

/** A geo link ends its label at the first bracket, so brackets are escaped too. */
const escaped = (text: string): string =>
  encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** A link to a place in each maker's maps app: by its coordinates, else by its address. */
export function mapLinksTo(place: MapPlace): Record<'apple' | 'android' | 'google', string> {
  const name = escaped(place.name);
  const address = escaped(place.address);
  const point = place.lat === null || place.lng === null ? null : `${place.lat},${place.lng}`;
  return {
    apple: `https://maps.apple.com/?${point ? `ll=${point}&q=${name}` : `q=${address}`}`,
    android: `geo:0,0?q=${point ? `${point}(${name})` : address}`,
    google: `https://www.google.com/maps/search/?api=1&query=${point ?? address}`,
  };
}

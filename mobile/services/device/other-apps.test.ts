import { Linking, Platform } from 'react-native';
import { openInMapsApp } from './other-apps';

const place = { name: 'A&B (東)', address: '区1 #2' };

it.each([
  [
    { lat: 35.7, lng: 139.6 },
    'https://maps.apple.com/?ll=35.7,139.6&q=A%26B%20%28%E6%9D%B1%29',
    'geo:0,0?q=35.7,139.6(A%26B%20%28%E6%9D%B1%29)',
  ],
  [
    { lat: null, lng: null },
    'https://maps.apple.com/?q=%E5%8C%BA1%20%232',
    'geo:0,0?q=%E5%8C%BA1%20%232',
  ],
])("hands %j to the platform's maps app, with its text kept as text", async (at, ios, android) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openInMapsApp({ ...place, ...at });
  expect(openURL).toHaveBeenLastCalledWith(Platform.select({ ios, android }));
});

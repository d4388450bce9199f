import AsyncStorage from '@react-native-async-storage/async-storage';
import * as expo from 'expo';
import * as fileSystem from 'expo-file-system';
import { Platform } from 'react-native';
import { createPicker } from '@/test/native-camera';

const { Directory, File, Paths } = fileSystem;
const destination = { route: { name: 'ReportForm' }, slot: 'lights' };
const settle = () => new Promise(setImmediate);
const contentsOf = ({ images }) => images.map(({ uri }) => new File(uri).textSync());

/** Loads the app's code anew. Only storage and files are as the last life left them. */
function startApp(pickerOptions) {
  const picker = createPicker(pickerOptions);
  const reloadAppAsync = jest.fn(async () => picker.reload());
  jest.resetModules();
  jest.doMock('expo', () => ({ ...expo, reloadAppAsync }));
  jest.doMock('expo-image-picker', () => picker);
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const { takeInterruption, whilePicking } = require('./interruption');
  const { pickImages } = require('@/services/device/image-picker');
  return {
    picker,
    reloadAppAsync,
    showScreens: () => takeInterruption('sato'),
    async openCamera(openedAt) {
      const picking = whilePicking('sato', { ...destination, openedAt }, () =>
        pickImages('camera', 1),
      );
      await settle();
      return { picking };
    },
  };
}

/** The stand-in file system has a clock of its own, which every write moves on. */
function now() {
  const marker = new File(Paths.cache, 'clock');
  marker.write('');
  jest.spyOn(Date, 'now').mockReturnValue(marker.lastModified);
  return marker.lastModified;
}

afterEach(() => new Directory(Paths.cache, 'ImagePicker').delete());

test('the shots of a series outlive a kill behind the camera, and older leftovers stay out', async () => {
  const app = startApp();
  await app.openCamera(now());
  app.picker.shoot('left over');
  app.picker.answer();
  await settle();

  const openedAt = now();
  await app.openCamera(openedAt);
  app.picker.shoot('not yet compressed');
  app.picker.answer();
  await settle();
  await app.openCamera(openedAt);
  app.picker.shoot('taken after the kill');

  const interruption = await startApp().showScreens();
  expect(interruption.destination).toMatchObject(destination);
  expect(contentsOf(interruption)).toEqual(['not yet compressed', 'taken after the kill']);
  expect(await startApp().showScreens()).toBeNull();
});

test('a camera that was closed without a shot gives no empty photo', async () => {
  await startApp().openCamera(now());
  expect(await startApp().showScreens()).toMatchObject({ destination, images: [] });
});

test('a shot that the picker also reports as pending comes back once', async () => {
  const app = startApp();
  await app.openCamera(now());
  app.picker.shoot('the leak');
  const pendingShot = () => ({ textSync: () => 'the leak' });
  expect(contentsOf(await startApp({ pendingShot }).showScreens())).toEqual(['the leak']);
});

test('when only the activity dies, Android reloads to free the picker and keeps the shot', async () => {
  const app = startApp();
  await app.openCamera(now());
  app.picker.shoot('the leak');

  const atOnce = await app.showScreens();
  const isAndroid = Platform.OS === 'android';
  expect(app.reloadAppAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  const interruption = isAndroid ? await startApp().showScreens() : atOnce;
  expect(contentsOf(interruption)).toEqual(['the leak']);
});

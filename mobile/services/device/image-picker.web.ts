import type { CaptureTags, PhotoSource, PickedImage } from './image-picker';

/** A browser opens the camera only on a tap, so it takes no series. */
export const cameraClosed = null;

async function readTags(file: File): Promise<CaptureTags | undefined> {
  const { parse } = await import('exifr/dist/lite.esm.js');
  const options = { gps: false, xmp: false, reviveValues: false };
  return (await parse(await file.arrayBuffer(), options)) as CaptureTags | undefined;
}

/** Expo's picker for the web fails a whole selection over one file of an unknown type. */
export function pickImages(source: PhotoSource, most: number): Promise<PickedImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
    multiple: source === 'library' && most > 1,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      input.remove();
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: source === 'library' ? file.name : null,
          readTags: () => readTags(file),
        })),
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

/** A browser drops the photo when it has closed the page behind the camera. */
export function takePendingImages(): Promise<PickedImage[]> {
  return Promise.resolve([]);
}

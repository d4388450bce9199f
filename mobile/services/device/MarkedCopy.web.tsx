import { limits, markPath, markStroke, type Marked } from '@genba/contract';
import { useEffect, type ReactNode } from 'react';
import type { MarkedCopyProps } from './MarkedCopy';

async function draw(uri: string, photo: Marked): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(photo.width, photo.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  context.drawImage(bitmap, 0, 0, photo.width, photo.height);
  bitmap.close();
  const { color: strokeStyle, width: lineWidth } = markStroke(photo);
  Object.assign(context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' });
  for (const mark of photo.marks) context.stroke(new Path2D(markPath(mark, photo)));
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: limits.photoQuality });
  return URL.createObjectURL(jpeg);
}

export function MarkedCopy({ uri, photo, onMade, onFailed }: MarkedCopyProps): ReactNode {
  useEffect(() => void draw(uri, photo).then(onMade, onFailed), [uri, photo, onMade, onFailed]);
  return null;
}

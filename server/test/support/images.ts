import sharp from 'sharp';

/** A photo that is red on top and blue below, once upright. Orientation 6 stores it on its side. */
export async function testPhoto({ width = 300, height = 400, orientation = 1, gps = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#00f"/><rect width="100%" height="50%" fill="#f00"/></svg>`;
  let image = sharp(Buffer.from(svg)).rotate(orientation === 6 ? 270 : 0);
  if (gps) image = image.withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 44/1 16/1' } });
  return image.withMetadata({ orientation }).jpeg().toBuffer();
}

/** Whether the top right corner and the top left one are both red. */
export async function isUpright(bytes: Buffer) {
  const pixels = await sharp(bytes).resize(4, 4, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3].every((column) => pixels[column * 3] > 200 && pixels[column * 3 + 2] < 60);
}

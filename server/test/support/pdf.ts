import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect } from 'vitest';

// pdf.js needs these two, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

/** A PDF's page count, its text without spaces, and how many images and mark strokes it draws. */
export async function readPdf(bytes) {
  const task = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  const pdf = await task.promise;
  const read = { pages: pdf.numPages, text: '', images: 0, marks: 0 };
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    expect(page.view).toEqual([0, 0, 595.28, 841.89]);
    for (const { str } of (await page.getTextContent()).items) read.text += str.replace(/\s/g, '');
    const { fnArray } = await page.getOperatorList();
    read.images += fnArray.filter((op) => op === OPS.paintImageXObject).length;
    read.marks += fnArray.filter((op) => op === OPS.setStrokeRGBColor).length;
  }
  await task.destroy();
  return read;
}

import type { PhotoSize } from './shrinkPhoto';

/** expo-image-manipulator's web build keeps a full-size PNG of every photo until the tab closes. */
export async function shrinkPhoto(uri: string, { edge, quality }: PhotoSize): Promise<string> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, edge / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG would turn a PNG's clear parts black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, width, height);
  photo.close();
  return canvas.toDataURL('image/jpeg', quality);
}

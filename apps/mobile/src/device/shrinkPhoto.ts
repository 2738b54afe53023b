import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface PhotoSize {
  /** The longer side, in pixels. */
  edge: number;
  /** From 0 to 1. */
  quality: number;
}

/** An upright JPEG with no metadata, as a data URL. It rejects a file that can't be drawn. */
export async function shrinkPhoto(uri: string, { edge, quality }: PhotoSize): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const scale = Math.min(1, edge / Math.max(whole.width, whole.height));
    const small = await context.resize({ width: Math.ceil(whole.width * scale) }).renderAsync();
    held.push(small);
    const saved = await small.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    new File(saved.uri).delete();
    return `data:image/jpeg;base64,${saved.base64}`;
  } finally {
    // The pixels are native memory, which the garbage collector would free too late.
    held.forEach((pixels) => pixels.release());
  }
}

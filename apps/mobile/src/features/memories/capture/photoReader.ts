import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal } from 'exifreader/tags/exif';

export const reader = createReader({ formats: [jpeg, png, webp, heic], tags: [DateTimeOriginal] });

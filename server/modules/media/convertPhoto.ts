import {ApiError, createFieldError} from '@core/api/ApiError';
import {LIMITS} from '@core/limits';
import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 64_000_000;
/** Tried in order until the result fits. At the last, even noise is below the limit. */
const MAX_EDGE_LENGTHS = [2048, 1440, 1024];

// Files are converted once and deleted, so caching them only holds memory and file handles.
sharp.cache(false);

function createPhotoError(cause: string): ApiError {
  return createFieldError('file', `${cause} Choose a JPEG or PNG photo.`);
}

/** Writes an upright JPEG without metadata, and therefore without a location. */
export async function convertPhoto(
  inputPath: string,
  outputPath: string,
): Promise<void> {
  const metadata = await sharp(inputPath, {limitInputPixels: false})
    .metadata()
    .catch(() => undefined);
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createPhotoError(
      metadata?.format === 'heif'
        ? 'HEIC photos cannot be read.'
        : 'This file is not a photo.',
    );
  }
  if (metadata.width * metadata.height > MAX_INPUT_PIXELS) {
    throw createFieldError(
      'file',
      `A photo can have up to ${MAX_INPUT_PIXELS / 1e6} megapixels. Choose a smaller one.`,
    );
  }
  for (const edgeLength of MAX_EDGE_LENGTHS) {
    const jpeg = await sharp(inputPath)
      .rotate()
      .resize(edgeLength, edgeLength, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer()
      .catch(() => {
        throw createPhotoError('This photo is damaged.');
      });
    if (jpeg.length <= LIMITS.photoBytes) {
      return writeFile(outputPath, jpeg);
    }
  }
  throw createPhotoError('This photo cannot be compressed to 2 MB.');
}

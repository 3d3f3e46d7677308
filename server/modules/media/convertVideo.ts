import {ApiError, createFieldError} from '@core/api/ApiError';
import {LIMITS} from '@core/limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

function createUnreadableError(): ApiError {
  return createFieldError(
    'file',
    'This file is not a video that can be played. Choose an MP4 or MOV video.',
  );
}

async function readDurationSec(input: Input): Promise<number> {
  const duration = await input
    .getPrimaryVideoTrack()
    .then(track => track && input.computeDuration())
    .catch(() => null);
  if (!duration) {
    throw createUnreadableError();
  }
  // A camera that is told to stop at 60 s records a few frames more.
  return Math.max(1, Math.round(duration));
}

/** Copies the picture and sound into a new MP4, without the location or other tags. Returns its length in seconds. */
export async function convertVideo(
  inputPath: string,
  outputPath: string,
): Promise<number> {
  const input = new Input({
    source: new FilePathSource(inputPath, {maxCacheSize: 1024 * 1024}),
    formats: [MP4, QTFF],
  });
  try {
    const durationSec = await readDurationSec(input);
    if (durationSec > LIMITS.videoSec) {
      throw createFieldError(
        'file',
        `A video can last up to ${LIMITS.videoSec} s, and this one lasts ${durationSec} s. Trim it and try again.`,
      );
    }
    const output = new Output({
      target: new FilePathTarget(outputPath, {chunked: false}),
      format: new Mp4OutputFormat({fastStart: false}),
    });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some(track => track.isVideoTrack())) {
      throw createUnreadableError();
    }
    await conversion.execute().catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? error : createUnreadableError();
    });
    return durationSec;
  } finally {
    input.dispose();
  }
}

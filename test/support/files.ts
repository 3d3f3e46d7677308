import type {UploadFile} from '@core/api/routeTable';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

export function toUploadFile(content: string | Uint8Array): UploadFile {
  return {
    name: 'upload',
    sizeBytes: undefined,
    formDataValue: new Blob([Buffer.from(content)]),
  };
}

/** A 40 by 20 JPEG that is stored on its side and has a GPS position. */
export function createPhoto() {
  return sharp({
    create: {width: 40, height: 20, channels: 3, background: 'teal'},
  })
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
}

export const VIDEO_LOCATION = '+40.7128-074.0060/';

/** A valid MOV container with a location and 10 frames a second. The frames are filler, since the server never decodes them. */
export async function createVideo(durationSec: number, frameBytes = 64) {
  const target = new BufferTarget();
  const output = new Output({target, format: new MovOutputFormat()});
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  output.setMetadataTags({raw: {'©xyz': VIDEO_LOCATION}});
  await output.start();
  for (let frame = 0; frame < durationSec * 10; frame++) {
    await source.add(
      new EncodedPacket(new Uint8Array(frameBytes), 'key', frame / 10, 0.1),
      {decoderConfig: {codec: 'vp8', codedWidth: 64, codedHeight: 48}},
    );
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

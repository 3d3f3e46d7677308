import {z} from 'zod';
import {idSchema} from './primitives';

export const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.output<typeof mediaKindSchema>;

export const mediaSchema = z.object({
  mediaId: idSchema,
  kind: mediaKindSchema,
  /** Relative to the server's media directory. */
  storagePath: z.string(),
  durationSec: z.number().nullable(),
});
export type Media = z.output<typeof mediaSchema>;

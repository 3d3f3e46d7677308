import {
  mediaKindSchema,
  type Media,
  type MediaKind,
} from '../../api/schemas/media';
import {LIMITS} from '../../limits';

const MAX_COUNTS: Record<MediaKind, number> = {
  photo: LIMITS.photosPerStep,
  video: 1,
};

const LIMIT_MESSAGES: Record<MediaKind, string> = {
  photo: `A step holds up to ${LIMITS.photosPerStep} photos. Remove one to add another.`,
  video: 'A step holds one video. Remove it to add another.',
};

/** Returns the limit that one step's `media` exceeds, for the user to read. */
export function findMediaLimitMessage(
  media: readonly Pick<Media, 'kind'>[],
): string | undefined {
  const exceededKind = mediaKindSchema.options.find(
    kind => media.filter(item => item.kind === kind).length > MAX_COUNTS[kind],
  );
  return exceededKind && LIMIT_MESSAGES[exceededKind];
}

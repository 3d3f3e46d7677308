import type {Media} from '@core/api/schemas/media';
import type {MediaViewProps} from '@device/DeviceServices';
import useServices from '@hooks/useServices';
import useSession from '@hooks/useSession';
import {selectIsOffline} from '@modules/SyncModule/State/connectionSlice';
import {useMemo, useState, type ReactElement} from 'react';
import {useSelector} from 'react-redux';

export type MediaReference = Pick<Media, 'mediaId' | 'kind'>;

type Props = Readonly<{
  media: MediaReference;
  label: string;
  fit: MediaViewProps['fit'];
  fallback: ReactElement;
}>;

export default function RemoteMedia({
  media,
  label,
  fit,
  fallback,
}: Props): ReactElement {
  const {backend, device} = useServices();
  const accessToken = useSession().getAccessToken();
  const isOffline = useSelector(selectIsOffline);
  // The token is kept while the file loads or plays, since a new source would restart a video.
  const [attempt, setAttempt] = useState({
    accessToken,
    isOffline,
    hasFailed: false,
  });
  if (
    attempt.hasFailed &&
    (attempt.accessToken !== accessToken || attempt.isOffline !== isOffline)
  ) {
    setAttempt({accessToken, isOffline, hasFailed: false});
  }
  const source = useMemo(
    () => ({
      uri: backend.getMediaUrl(media.mediaId),
      headers: {Authorization: `Bearer ${attempt.accessToken}`},
    }),
    [backend, media.mediaId, attempt.accessToken],
  );
  return attempt.hasFailed ? (
    fallback
  ) : (
    <device.MediaView
      kind={media.kind}
      source={source}
      label={label}
      fit={fit}
      onError={() => setAttempt({...attempt, hasFailed: true})}
    />
  );
}

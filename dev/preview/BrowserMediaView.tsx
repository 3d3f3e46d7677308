import type {MediaViewProps} from '@device/DeviceServices';
import useStableCallback from '@hooks/useStableCallback';
import {useEffect, useState, type ReactElement} from 'react';

/** An `img` or `video` element cannot send a bearer token, so the file is fetched first. */
export default function BrowserMediaView({
  kind,
  source,
  label,
  fit,
  onError,
}: MediaViewProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useStableCallback(onError);

  useEffect(() => {
    const download = fetch(source.uri, {headers: source.headers}).then(
      async response => URL.createObjectURL(await response.blob()),
    );
    download.then(setObjectUrl, reportError);
    return () =>
      void download.then(
        url => URL.revokeObjectURL(url),
        () => undefined,
      );
  }, [source, reportError]);

  if (!objectUrl) {
    return null;
  }
  const elementProps = {
    src: objectUrl,
    onError,
    style: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: fit,
    },
  } as const;
  return kind === 'video' ? (
    <video {...elementProps} aria-label={label} controls autoPlay />
  ) : (
    <img {...elementProps} alt={label} />
  );
}

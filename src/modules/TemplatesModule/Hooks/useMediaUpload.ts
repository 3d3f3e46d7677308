import type {Media, MediaKind} from '@core/api/schemas/media';
import type {MediaSource} from '@device/DeviceServices';
import useServices from '@hooks/useServices';
import useSession from '@hooks/useSession';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

export type MediaUpload = {
  addMedia(kind: MediaKind, source: MediaSource): void;
  isBusy: boolean;
  /** From 0 to 1 while a file is being sent. */
  progress: number | undefined;
  isDenied: boolean;
  error: Error | null;
};

export default function useMediaUpload(
  onUploaded: (media: Media) => void,
): MediaUpload {
  const {permissions, pickers} = useServices().device;
  const {callApi} = useSession();
  const [progress, setProgress] = useState<number>();

  const mutation = useMutation({
    async mutationFn({
      kind,
      source,
    }: {
      kind: MediaKind;
      source: MediaSource;
    }): Promise<{isDenied: boolean}> {
      if (!(await permissions.requestAccess(source))) {
        return {isDenied: true};
      }
      const file = await pickers.pickMedia(kind, source);
      if (file) {
        setProgress(0);
        onUploaded(
          await callApi('uploadMedia', {
            body: {kind},
            file: {...file, onProgress: setProgress},
          }),
        );
      }
      return {isDenied: false};
    },
    onSettled: () => setProgress(undefined),
  });
  return {
    addMedia: (kind, source) => mutation.mutate({kind, source}),
    isBusy: progress !== undefined,
    progress,
    isDenied: mutation.data?.isDenied ?? false,
    error: mutation.error,
  };
}

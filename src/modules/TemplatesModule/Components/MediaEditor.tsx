import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import MenuSheet from '@components/MenuSheet';
import Row from '@components/Row';
import type {MediaKind} from '@core/api/schemas/media';
import {findMediaLimitMessage} from '@core/rules/templates/mediaLimits';
import describeError from '@helpers/describeError';
import useServices from '@hooks/useServices';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import type {MediaUpload} from '../Hooks/useMediaUpload';
import MediaThumbnail from './MediaThumbnail';
import type {MediaReference} from './RemoteMedia';

type Props = Readonly<{
  media: readonly MediaReference[];
  /** The kinds that can be added. */
  kinds: readonly MediaKind[];
  upload: MediaUpload;
  onRemove(mediaId: string): void;
}>;

const ADD_LABELS: Record<MediaKind, string> = {
  photo: translate('templates.addPhoto'),
  video: translate('templates.addVideo'),
};

export default function MediaEditor({
  media,
  kinds,
  upload,
  onRemove,
}: Props): ReactElement {
  const {permissions} = useServices().device;
  const {showResult} = useSnackbar();
  const [requestedKind, setRequestedKind] = useState<MediaKind>();
  const limitMessage =
    requestedKind && findMediaLimitMessage([...media, {kind: requestedKind}]);

  function removeMedia(mediaId: string): void {
    setRequestedKind(undefined);
    onRemove(mediaId);
  }

  return (
    <>
      {limitMessage ? <Callout tone="danger" message={limitMessage} /> : null}
      {upload.error && (
        <Callout tone="danger" message={describeError(upload.error)} />
      )}
      {upload.isDenied && (
        <Callout tone="warning" message={translate('templates.accessDenied')}>
          <ActionButton
            label={translate('templates.openSettings')}
            onPress={() => showResult(permissions.openSettings())}
          />
        </Callout>
      )}
      {upload.progress !== undefined && (
        <View>
          <AppText variant="bodySmall" tone="muted">
            {translate('templates.uploading', {
              percent: Math.round(upload.progress * 100),
            })}
          </AppText>
          <View>
            <ProgressBar progress={upload.progress} />
          </View>
        </View>
      )}
      <Row wrap>
        {kinds.map(kind => (
          <ActionButton
            key={kind}
            grow
            variant="outlined"
            icon={kind === 'photo' ? 'camera-outline' : 'video-outline'}
            label={ADD_LABELS[kind]}
            disabled={upload.isBusy}
            onPress={() => setRequestedKind(kind)}
          />
        ))}
      </Row>
      <Row wrap>
        {media.map(item => (
          <MediaThumbnail
            key={item.mediaId}
            media={item}
            size={104}
            onRemove={() => removeMedia(item.mediaId)}
          />
        ))}
      </Row>
      {requestedKind && !limitMessage && (
        <MenuSheet
          title={ADD_LABELS[requestedKind]}
          items={[
            {
              label: translate('templates.useCamera'),
              icon: 'camera-outline',
              onPress: () => upload.addMedia(requestedKind, 'camera'),
            },
            {
              label: translate('templates.useLibrary'),
              icon: 'image-multiple-outline',
              onPress: () => upload.addMedia(requestedKind, 'library'),
            },
          ]}
          onClose={() => setRequestedKind(undefined)}
        />
      )}
    </>
  );
}

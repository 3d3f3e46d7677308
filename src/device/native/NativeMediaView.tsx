import {layout} from '@styles/layout';
import type {ReactElement} from 'react';
import {Image} from 'react-native';
import Video from 'react-native-video';
import type {MediaViewProps} from '../DeviceServices';

export default function NativeMediaView({
  kind,
  source,
  label,
  fit,
  onError,
}: MediaViewProps): ReactElement {
  if (kind === 'video') {
    return (
      <Video
        source={source}
        controls
        resizeMode={fit}
        accessibilityLabel={label}
        onError={onError}
        style={layout.fill}
      />
    );
  }
  return (
    <Image
      source={[source]}
      resizeMode={fit}
      alt={label}
      onError={onError}
      style={layout.fill}
    />
  );
}

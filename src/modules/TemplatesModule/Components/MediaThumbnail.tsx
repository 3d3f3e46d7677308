import ActionButton from '@components/ActionButton';
import AppIcon from '@components/AppIcon';
import EmptyState from '@components/EmptyState';
import Overlay from '@components/Overlay';
import SheetLayout from '@components/SheetLayout';
import Touchable from '@components/Touchable';
import joinDetails from '@helpers/joinDetails';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {layout, radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import RemoteMedia, {type MediaReference} from './RemoteMedia';

type Props = Readonly<{
  media: MediaReference;
  size: number;
  title?: string;
  onRemove?(): void;
}>;

/** Opens the photo or plays the video when pressed. */
export default function MediaThumbnail({
  media,
  size,
  title,
  onRemove,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const viewer = useDisclosure();
  const label = joinDetails(
    media.kind === 'photo'
      ? translate('templates.photo')
      : translate('templates.video'),
    title,
  );
  const placeholder = (
    <View style={styles.placeholder}>
      <AppIcon
        name={
          media.kind === 'video' ? 'play-circle-outline' : 'image-off-outline'
        }
        size={Math.min(40, size / 2)}
      />
    </View>
  );
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={viewer.open}
        style={[
          styles.thumbnail,
          {width: size, height: size, backgroundColor: colors.surfaceVariant},
        ]}>
        {media.kind === 'photo' ? (
          <RemoteMedia
            media={media}
            label=""
            fit="cover"
            fallback={placeholder}
          />
        ) : (
          placeholder
        )}
      </Touchable>
      {viewer.isOpen && (
        <Overlay label={label} placement="fullScreen" onClose={viewer.close}>
          <SheetLayout
            title={label}
            hasOwnScroll
            footer={
              onRemove && (
                <ActionButton
                  variant="outlined"
                  destructive
                  icon="delete-outline"
                  label={translate('common.remove')}
                  onPress={onRemove}
                />
              )
            }
            onClose={viewer.close}>
            <View style={layout.fill}>
              <RemoteMedia
                media={media}
                label={label}
                fit="contain"
                fallback={
                  <EmptyState
                    icon="image-off-outline"
                    title={translate('common.loadFailed')}
                    message={translate('templates.mediaFailedHint')}
                  />
                }
              />
            </View>
          </SheetLayout>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radius.md, overflow: 'hidden'},
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

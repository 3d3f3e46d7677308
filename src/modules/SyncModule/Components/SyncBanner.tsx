import AppIcon from '@components/AppIcon';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import Column from '@components/Column';
import IconAction from '@components/IconAction';
import Row from '@components/Row';
import translate from '@locales/translate';
import {layout, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../State/connectionSlice';
import {
  clearRefusals,
  selectQueuedActions,
  selectRefusals,
} from '../State/queueSlice';

export default function SyncBanner(): ReactElement {
  const isOffline = useSelector(selectIsOffline);
  const queuedCount = useSelector(selectQueuedActions).length;
  const refusals = useSelector(selectRefusals);
  const dispatch = useDispatch();
  const {colors} = useAppTheme();
  const textStyle = {color: colors.inverseOnSurface};
  return (
    <>
      {isOffline && (
        <Row
          role="status"
          aria-live="polite"
          style={[
            styles.banner,
            styles.offline,
            {backgroundColor: colors.inverseSurface},
          ]}>
          <AppIcon
            name="cloud-off-outline"
            size={18}
            color={colors.inverseOnSurface}
          />
          <AppText style={[layout.fill, textStyle]}>
            {translate('common.offline')}
          </AppText>
          {queuedCount > 0 && (
            <AppText variant="labelMedium" style={textStyle}>
              {translate('common.waitingCount', {count: queuedCount})}
            </AppText>
          )}
        </Row>
      )}
      {refusals.length > 0 && (
        <Row style={styles.banner}>
          <Column grow>
            <Callout
              tone="warning"
              title={translate('common.refusedCount', {count: refusals.length})}
              message={[...new Set(refusals)].slice(0, 3).join('\n')}
            />
          </Column>
          <IconAction
            icon="close"
            label={translate('common.dismiss')}
            onPress={() => dispatch(clearRefusals())}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  offline: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});

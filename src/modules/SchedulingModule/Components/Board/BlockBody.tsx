import AppIcon from '@components/AppIcon';
import AppText from '@components/AppText';
import Row from '@components/Row';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BlockContent} from '../../Helpers/gridColumns';

type Props = Readonly<{
  content: BlockContent;
  height: number;
  isDraft?: boolean;
  hasGrip?: boolean;
}>;

const LINE_HEIGHT = 16;

export default function BlockBody({
  content,
  height,
  isDraft,
  hasGrip,
}: Props): ReactElement {
  const {tones} = useAppTheme();
  const {formatSpan, formatTime} = useFacilityTime();
  const {record, span, tone, icon, detail, notes} = content;
  const lineCount = Math.floor((height - spacing.xs) / LINE_HEIGHT);
  const showsDetail = lineCount > (notes.length > 0 ? 3 : 2);
  const shownNotes = notes.slice(
    0,
    Math.max(0, lineCount - (showsDetail ? 3 : 2)),
  );
  const textProps = {tone, numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  return (
    <View
      style={[
        styles.body,
        {backgroundColor: tones[tone].fill, borderColor: tones[tone].text},
        isDraft && styles.draft,
      ]}>
      <Row gap="xs">
        <AppIcon name={icon} size={13} tone={tone} />
        <AppText {...textProps} variant="bodySmall">
          {lineCount > 1
            ? formatSpan(span)
            : `${formatTime(span.start)} ${record.procedureName}`}
        </AppText>
      </Row>
      {lineCount > 1 && (
        <AppText {...textProps} variant="labelSmall">
          {record.procedureName}
        </AppText>
      )}
      {showsDetail && (
        <AppText {...textProps} variant="bodySmall">
          {detail}
        </AppText>
      )}
      {shownNotes.map(note => (
        <AppText key={note} {...textProps} variant="labelSmall">
          {note}
        </AppText>
      ))}
      {hasGrip && lineCount > 1 && (
        <View style={[styles.grip, {backgroundColor: tones[tone].text}]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingTop: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  draft: {
    borderWidth: 2,
    borderStyle: 'dashed',
    paddingHorizontal: spacing.sm - 2,
    paddingTop: 1,
  },
  grip: {
    position: 'absolute',
    bottom: 3,
    right: spacing.sm,
    width: 20,
    height: 3,
    borderRadius: 2,
    opacity: 0.3,
  },
});

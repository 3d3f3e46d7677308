import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Column from '@components/Column';
import EmptyState from '@components/EmptyState';
import ScrollPage from '@components/ScrollPage';
import type {CaseSummary} from '@core/api/schemas/cases';
import {isInactive, isRunning, isUpcoming} from '@core/rules/caseStates';
import translate from '@locales/translate';
import {FLOATING_BUTTON_CLEARANCE, layout, spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import CaseCard from './CaseCard';

type Props = Readonly<{
  cases: readonly CaseSummary[];
  header: ReactNode;
  /** Undefined for anyone but an admin. */ onSchedule:
    (() => void) | undefined;
}>;

export default function DayCaseList({
  cases,
  header,
  onSchedule,
}: Props): ReactElement {
  if (cases.length === 0) {
    return (
      <ScrollPage>
        <EmptyState
          icon="calendar-blank-outline"
          title={translate('cases.empty')}
          message={
            onSchedule
              ? translate('cases.emptyAdminHint')
              : translate('cases.emptyMemberHint')
          }>
          {onSchedule && (
            <ActionButton
              icon="plus"
              label={translate('booking.schedule')}
              onPress={onSchedule}
            />
          )}
        </EmptyState>
        {header}
      </ScrollPage>
    );
  }
  const sections = [
    {title: translate('cases.section.now'), data: cases.filter(isRunning)},
    {title: translate('cases.section.next'), data: cases.filter(isUpcoming)},
    {
      title: translate('cases.section.finished'),
      data: cases.filter(({state}) => state === 'completed'),
    },
    {
      title: translate('cases.section.inactive'),
      data: cases.filter(isInactive),
    },
  ];
  return (
    <SectionList
      sections={sections.filter(({data}) => data.length > 0)}
      keyExtractor={({id}) => id}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={[layout.page, styles.content]}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      renderSectionHeader={({section}) => (
        <AppText
          role="heading"
          variant="titleSmall"
          tone="muted"
          style={styles.sectionTitle}>
          {section.title}
        </AppText>
      )}
      renderItem={({item}) => <CaseCard summary={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  sectionTitle: {marginVertical: spacing.sm},
});

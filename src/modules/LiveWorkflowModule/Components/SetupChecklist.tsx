import AppText from '@components/AppText';
import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import SectionCard from '@components/SectionCard';
import StatusChip from '@components/StatusChip';
import type {CaseDetail} from '@core/api/schemas/cases';
import {groupBy} from '@core/collections';
import useStableCallback from '@hooks/useStableCallback';
import translate from '@locales/translate';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import getSetupCounts from '../Helpers/getSetupCounts';
import SetupItemRow from './SetupItemRow';

type Props = Readonly<{detail: CaseDetail}>;

export default function SetupChecklist({detail}: Props): ReactElement {
  const enqueueCaseAction = useEnqueueCaseAction();
  const checkItem = useStableCallback((itemId: string, checked: boolean) =>
    enqueueCaseAction('checkSetupItem', {caseId: detail.id, itemId}, {checked}),
  );
  if (detail.setupItems.length === 0) {
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={translate('workflow.noItems')}
        message={translate('workflow.noItemsHint')}
      />
    );
  }
  const counts = getSetupCounts(detail);
  const sections = groupBy(detail.setupItems, ({section}) => section);
  const checksByItem = new Map(
    detail.setupChecks.map(check => [check.itemId, check]),
  );
  return (
    <CardList
      items={[...sections.values()].flat()}
      header={
        <SectionCard
          title={translate('workflow.readyCount', counts)}
          action={
            detail.setupComplete && (
              <StatusChip
                tone="success"
                icon="check-circle"
                label={translate('workflow.setupComplete')}
              />
            )
          }>
          <View aria-hidden>
            <ProgressBar
              progress={
                counts.requiredCount > 0
                  ? counts.readyCount / counts.requiredCount
                  : 1
              }
              style={styles.progress}
            />
          </View>
        </SectionCard>
      }
      renderItem={item => (
        <>
          {sections.get(item.section)?.[0] === item && (
            <AppText
              role="heading"
              variant="labelSmall"
              tone="brand"
              style={styles.sectionTitle}>
              {item.section}
            </AppText>
          )}
          <SetupItemRow
            item={item}
            check={checksByItem.get(item.id)}
            onChange={checkItem}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  progress: {height: 8, borderRadius: 4},
  sectionTitle: {marginTop: spacing.sm},
});

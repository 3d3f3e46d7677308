import AppText from '@components/AppText';
import Callout from '@components/Callout';
import EmptyState from '@components/EmptyState';
import Select from '@components/inputs/Select';
import QueryView from '@components/QueryView';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import {sortBy} from '@core/collections';
import {MIN_PEER_FACILITIES, MIN_PEER_SURGEONS} from '@core/rules/analytics';
import {SECOND_MS} from '@core/rules/spans';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useSurgeonOptions from '@modules/RosterModule/Hooks/useSurgeonOptions';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import ComparisonRow from './ComparisonRow';

export default function BenchmarksPage(): ReactElement {
  const {member, isAdmin} = useProfile();
  const surgeonOptions = useSurgeonOptions();
  const [selectedId, setSelectedId] = useState<string>();
  const surgeonId = selectedId ?? surgeonOptions[0]?.value ?? member.id;
  const query = useBackendQuery(
    'getBenchmarks',
    {query: {surgeonId}},
    {
      topics: ['templates'],
      refetchesOnShow: true,
      refetchIntervalMs: 30 * SECOND_MS,
    },
  );
  return (
    <ScrollPage>
      <SectionCard>
        {isAdmin && (
          <Select
            label={ROLE_LABELS.surgeon}
            options={surgeonOptions}
            value={surgeonId}
            onChange={setSelectedId}
          />
        )}
        <AppText variant="bodySmall" tone="muted">
          {translate('insights.benchmarksHint', {
            surgeonCount: MIN_PEER_SURGEONS,
            facilityCount: MIN_PEER_FACILITIES,
          })}
        </AppText>
      </SectionCard>
      <QueryView query={query}>
        {({procedures}) =>
          procedures.length === 0 ? (
            <EmptyState
              icon="scale-balance"
              title={translate('insights.notEnoughPeers')}
              message={translate('insights.noProceduresHint')}
            />
          ) : (
            sortBy(
              procedures,
              ({comparisons}) => !comparisons.some(({peers}) => peers),
            ).map(({procedureType, comparisons}) => (
              <View key={procedureType} role="group" aria-label={procedureType}>
                <SectionCard title={procedureType}>
                  {comparisons.map(comparison => (
                    <ComparisonRow
                      key={comparison.metric}
                      comparison={comparison}
                    />
                  ))}
                  {comparisons.some(({peers}) => !peers) && (
                    <Callout
                      tone="neutral"
                      message={translate('insights.notEnoughPeers')}
                    />
                  )}
                </SectionCard>
              </View>
            ))
          )
        }
      </QueryView>
    </ScrollPage>
  );
}

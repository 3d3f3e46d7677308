import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

type Props = Readonly<{memberId: string}>;

export default function UncoveredCasesCallout({
  memberId,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const count = useBackendQuery(
    'countUncoveredCases',
    {params: {memberId}},
    {topics: ['roster', 'cases']},
  ).data?.caseCount;
  if (!count) {
    return null;
  }
  return (
    <Callout tone="warning" title={translate('roster.uncovered', {count})}>
      <ActionButton
        label={translate('roster.findCover')}
        onPress={() => navigation.navigate('Cover', {memberId})}
      />
    </Callout>
  );
}

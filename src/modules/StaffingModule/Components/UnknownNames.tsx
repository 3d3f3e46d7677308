import Column from '@components/Column';
import ExpandToggle from '@components/ExpandToggle';
import Select from '@components/inputs/Select';
import type {Option} from '@components/SegmentedControl';
import type {NameKind, NameMatch} from '@core/api/schemas/imports';
import translate from '@locales/translate';
import useRoomsQuery from '@modules/FacilityModule/Hooks/useRoomsQuery';
import useSurgeonOptions from '@modules/RosterModule/Hooks/useSurgeonOptions';
import useTemplatesQuery from '@modules/TemplatesModule/Hooks/useTemplatesQuery';
import {useState, type ReactElement} from 'react';

type Props = Readonly<{
  unknownNames: readonly NameMatch[];
  onMatch(match: NameMatch): void;
}>;

const MAX_NAMES_SHOWN_AT_FIRST = 8;

export default function UnknownNames({
  unknownNames,
  onMatch,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(
    unknownNames.length <= MAX_NAMES_SHOWN_AT_FIRST,
  );
  const rooms = useRoomsQuery().data?.rooms.filter(({active}) => active) ?? [];
  const templates =
    useTemplatesQuery().data?.templates.filter(({archived}) => !archived) ?? [];
  const optionsByKind: Record<NameKind, Option<string | null>[]> = {
    room: [
      {value: null, label: translate('staffing.import.addRoom')},
      ...rooms.map(({id, name}) => ({value: id, label: name})),
    ],
    surgeon: [
      {value: null, label: translate('staffing.import.addSurgeon')},
      ...useSurgeonOptions(),
    ],
    procedure: [
      {value: null, label: translate('staffing.import.addProcedure')},
      ...templates.map(({id, name, surgeonName}) => ({
        value: id,
        label: name,
        description: surgeonName,
      })),
    ],
  };
  return (
    <>
      <ExpandToggle
        label={translate('staffing.import.unknownCount', {
          count: unknownNames.length,
        })}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && (
        <Column gap="sm">
          {unknownNames.map(match => (
            <Select
              key={`${match.kind} ${match.name}`}
              label={match.name}
              options={optionsByKind[match.kind]}
              value={match.target}
              onChange={target => onMatch({...match, target})}
            />
          ))}
        </Column>
      )}
    </>
  );
}

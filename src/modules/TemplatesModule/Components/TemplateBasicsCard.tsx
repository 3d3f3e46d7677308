import ActionButton from '@components/ActionButton';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import type {FormControl} from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useSurgeonOptions from '@modules/RosterModule/Hooks/useSurgeonOptions';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import suggestProcedureTypes from '../Helpers/suggestProcedureTypes';
import type {TemplateValues} from '../Helpers/templateForm';

type Props = Readonly<{control: FormControl<TemplateValues>}>;

export default function TemplateBasicsCard({control}: Props): ReactElement {
  const {isAdmin} = useProfile();
  const [name, surgeonId] = useWatch({control, name: ['name', 'surgeonId']});
  const {field: typeField} = useController({control, name: 'procedureType'});
  const surgeonOptions = useSurgeonOptions(surgeonId);
  const suggestions = suggestProcedureTypes(typeField.value || name);
  return (
    <SectionCard>
      <TextField
        control={control}
        name="name"
        label={translate('templates.name')}
      />

      <NumberField
        control={control}
        name="expectedMin"
        label={translate('templates.expectedMinutes')}
      />
      {isAdmin && (
        <SelectField
          control={control}
          name="surgeonId"
          label={ROLE_LABELS.surgeon}
          options={surgeonOptions}
        />
      )}

      <TextField
        control={control}
        name="procedureType"
        label={translate('templates.type')}
        hint={translate('templates.typeHint')}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map(type => (
            <ActionButton
              key={type}
              variant="outlined"
              label={type}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </Row>
      )}
    </SectionCard>
  );
}

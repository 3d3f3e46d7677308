import FormSheet from '@components/FormSheet';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import {facilitySettingsInput} from '@core/api/schemas/facility';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {
  getCountryOptions,
  getTimeZoneOptions,
} from '@modules/AccessModule/Helpers/regions';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';

type Props = Readonly<{onClose(): void}>;

export default function FacilityForm({onClose}: Props): ReactElement {
  const {facility} = useProfile();
  const {showMessage} = useSnackbar();
  const update = useBackendMutation('updateFacility', ['facility']);
  const form = useSchemaForm(facilitySettingsInput, facility, async body => {
    await update.mutateAsync({body});
    showMessage(translate('common.saved'));
    onClose();
  });
  const {control} = form;
  return (
    <FormSheet title={translate('facility.edit')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={translate('facility.name')}
        hint={translate('facility.nameHint')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="timezone"
        label={translate('facility.timeZone')}
        options={getTimeZoneOptions(facility.timezone)}
      />
      <SelectField
        control={control}
        name="country"
        label={translate('facility.country')}
        hint={translate('facility.countryHint')}
        options={getCountryOptions()}
      />
      <NumberField
        control={control}
        name="prepLeadMin"
        label={translate('facility.prepLeadMinutes')}
        hint={translate('facility.prepLeadHint')}
      />
      <NumberField
        control={control}
        name="turnoverTargetMin"
        label={translate('facility.turnoverMinutes')}
        hint={translate('facility.turnoverHint')}
      />
      <NumberField
        control={control}
        name="supervisionLimit"
        label={translate('facility.supervisionLimit')}
        hint={translate('facility.supervisionHint')}
      />
    </FormSheet>
  );
}

import FactRow from '@components/FactRow';
import IconAction from '@components/IconAction';
import SectionCard from '@components/SectionCard';
import formatMinutes from '@helpers/formatMinutes';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {getCountryOptions} from '@modules/AccessModule/Helpers/regions';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import FacilityForm from './FacilityForm';

export default function FacilitySettingsCard(): ReactElement {
  const {facility} = useProfile();
  const editor = useDisclosure();
  const countryName =
    getCountryOptions().find(({value}) => value === facility.country)?.label ??
    facility.country;
  return (
    <SectionCard
      title={facility.name}
      action={
        <IconAction
          icon="pencil-outline"
          label={translate('facility.edit')}
          onPress={editor.open}
        />
      }>
      <FactRow
        label={translate('facility.timeZone')}
        value={facility.timezone.replaceAll('_', ' ')}
      />
      <FactRow label={translate('facility.country')} value={countryName} />
      <FactRow
        label={translate('facility.prepLead')}
        value={formatMinutes(facility.prepLeadMin)}
      />
      <FactRow
        label={translate('facility.turnoverTarget')}
        value={formatMinutes(facility.turnoverTargetMin)}
      />
      <FactRow
        label={translate('facility.supervisionLimit')}
        value={translate('cases.count', {count: facility.supervisionLimit})}
      />
      {editor.isOpen && <FacilityForm onClose={editor.close} />}
    </SectionCard>
  );
}

import Screen from '@components/Screen';
import ScrollPage from '@components/ScrollPage';
import SplitLayout from '@components/SplitLayout';
import translate from '@locales/translate';
import FacilityCodeCard from '@modules/FacilityModule/Components/FacilityCodeCard';
import FacilitySettingsCard from '@modules/FacilityModule/Components/FacilitySettingsCard';
import RoomsCard from '@modules/FacilityModule/Components/RoomsCard';
import type {ReactElement} from 'react';

export default function FacilityScreen(): ReactElement {
  return (
    <Screen title={translate('facility.title')}>
      <ScrollPage>
        <SplitLayout
          primary={<RoomsCard />}
          secondary={
            <>
              <FacilitySettingsCard />
              <FacilityCodeCard />
            </>
          }
        />
      </ScrollPage>
    </Screen>
  );
}

import AppText from '@components/AppText';
import IconAction from '@components/IconAction';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import {TEAM_ROLES, type TeamRole} from '@core/api/schemas/members';
import type {FormControl} from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {layout} from '@styles/layout';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {TemplateValues} from '../Helpers/templateForm';

type Props = Readonly<{control: FormControl<TemplateValues>}>;

const MAX_PER_ROLE = 6;

export default function RequiredRolesCard({control}: Props): ReactElement {
  const {field} = useController({control, name: 'requiredRoles'});
  const countRole = (role: TeamRole): number =>
    field.value.filter(other => other === role).length;

  function changeCount(changedRole: TeamRole, difference: number): void {
    field.onChange(
      TEAM_ROLES.flatMap(role =>
        Array<TeamRole>(
          countRole(role) + (role === changedRole ? difference : 0),
        ).fill(role),
      ),
    );
  }

  return (
    <SectionCard title={translate('templates.requiredRoles')}>
      <View>
        {TEAM_ROLES.map(role => (
          <Row key={role}>
            <AppText style={layout.fill}>{ROLE_LABELS[role]}</AppText>
            <IconAction
              icon="minus"
              label={translate('templates.fewer', {role: ROLE_LABELS[role]})}
              disabled={countRole(role) <= (role === 'surgeon' ? 1 : 0)}
              onPress={() => changeCount(role, -1)}
            />
            <AppText variant="titleMedium" style={styles.count}>
              {countRole(role)}
            </AppText>
            <IconAction
              icon="plus"
              label={translate('templates.more', {role: ROLE_LABELS[role]})}
              disabled={countRole(role) >= MAX_PER_ROLE}
              onPress={() => changeCount(role, 1)}
            />
          </Row>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({count: {minWidth: 16, textAlign: 'center'}});

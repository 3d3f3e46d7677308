import AppText from '@components/AppText';
import Column from '@components/Column';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import Touchable from '@components/Touchable';
import type {CaseSummary} from '@core/api/schemas/cases';
import joinDetails from '@helpers/joinDetails';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useNavigation} from '@react-navigation/native';
import {spacing} from '@styles/layout';
import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import CaseChips from './CaseChips';

type Props = Readonly<{summary: CaseSummary}>;

function CaseCard({summary}: Props): ReactElement {
  const navigation = useNavigation();
  const {formatTime} = useFacilityTime();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      onPress={() => navigation.navigate('CaseDetail', {caseId: summary.id})}
      style={styles.card}>
      <SectionCard>
        <Row gap="md" align="flex-start">
          <View style={{width: 60 * fontScale}}>
            <AppText variant="titleMedium">
              {formatTime(summary.plannedStart)}
            </AppText>
            <AppText tone="muted" numberOfLines={3}>
              {summary.roomName}
            </AppText>
          </View>
          <Column gap="sm" grow>
            <View>
              <AppText variant="titleMedium">{summary.procedureName}</AppText>
              <AppText tone="muted">
                {joinDetails(summary.patientInitials, summary.surgeonName)}
              </AppText>
            </View>
            <CaseChips summary={summary} />
          </Column>
        </Row>
      </SectionCard>
    </Touchable>
  );
}

export default memo(CaseCard);

const styles = StyleSheet.create({card: {marginBottom: spacing.md}});

import BrandMark from '@components/BrandMark';
import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SectionButton from './SectionButton';
import type {SectionBarProps} from './sections';

export const RAIL_WIDTH = 88;

export default function NavigationRail({
  sections,
  activeIndex,
  onSelect,
}: SectionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.rail,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}>
      <View style={styles.mark}>
        <BrandMark size={44} />
      </View>
      <View role="tablist" style={styles.rail}>
        {sections.map((section, index) => (
          <SectionButton
            key={section.screen}
            label={section.label}
            icon={section.icon}
            isActive={index === activeIndex}
            onPress={() => onSelect(section)}
            style={section.screen === 'Settings' && styles.last}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {flexGrow: 1},
  mark: {alignItems: 'center', marginTop: spacing.xl, marginBottom: spacing.md},
  last: {marginTop: 'auto', marginBottom: spacing.sm},
});

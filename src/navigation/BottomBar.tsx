import MenuSheet from '@components/MenuSheet';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SectionButton from './SectionButton';
import type {SectionBarProps} from './sections';

const MAX_BUTTON_COUNT = 5;

export default function BottomBar({
  sections,
  activeIndex,
  onSelect,
}: SectionBarProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const moreSheet = useDisclosure();
  const shownCount =
    sections.length > MAX_BUTTON_COUNT ? MAX_BUTTON_COUNT - 1 : sections.length;
  const moreLabel = translate('navigation.more');
  return (
    <>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: insets.bottom, backgroundColor: colors.surface},
        ]}>
        {sections.slice(0, shownCount).map((section, index) => (
          <SectionButton
            key={section.screen}
            label={section.label}
            icon={section.icon}
            isActive={index === activeIndex}
            onPress={() => onSelect(section)}
            style={styles.button}
          />
        ))}
        {shownCount < sections.length && (
          <SectionButton
            label={moreLabel}
            icon="menu"
            isActive={activeIndex >= shownCount}
            onPress={moreSheet.open}
            style={styles.button}
          />
        )}
      </View>
      {moreSheet.isOpen && (
        <MenuSheet
          title={moreLabel}
          items={sections
            .slice(shownCount)
            .map(section => ({...section, onPress: () => onSelect(section)}))}
          onClose={moreSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.xs},
  button: {flexGrow: 1},
});

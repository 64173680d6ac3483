/** Every exercise, by group. */
import { View } from 'react-native';

import { GroupChips } from './GroupChips';
import { PracticeSection } from './PracticeSection';
import { useSectionScroll } from './useSectionScroll';
import { TabHeader } from '../../components/domain/TabHeader';
import { Screen } from '../../components/ui/Screen';
import { PRACTICE_GROUPS } from '../../data/practiceGroups';

export function PracticesScreen() {
  const { activeIndex, scrollProps, setSectionOffset, scrollToSection } = useSectionScroll();
  return (
    <Screen
      header={
        <>
          <TabHeader title="Practices" />
          <GroupChips activeIndex={activeIndex} onSelect={scrollToSection} />
        </>
      }
      scrollProps={scrollProps}
    >
      {PRACTICE_GROUPS.map((group, index) => (
        <View
          key={group.title}
          testID="practice-section"
          onLayout={({ nativeEvent }) => setSectionOffset(index, nativeEvent.layout.y)}
        >
          <PracticeSection group={group} />
        </View>
      ))}
    </Screen>
  );
}

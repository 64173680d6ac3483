/** Keeps the active section and the scroll position of a list in step, in both directions. */
import { type Ref, useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollView, ScrollViewProps } from 'react-native';

import { useAppStore } from '../../hooks/appContext';

/** A section becomes active when its top is this close to the top of the viewport. */
const ACTIVATION_DISTANCE = 80;

interface SectionScroll {
  activeIndex: number;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  setSectionOffset(index: number, offset: number): void;
  scrollToSection(index: number): void;
}

function getActiveIndex(sectionOffsets: number[], event: NativeScrollEvent): number {
  const { contentOffset, contentSize, layoutMeasurement } = event;
  const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
  const reachedOffsets = sectionOffsets.filter(
    (offset) => isAtEnd || offset <= contentOffset.y + ACTIVATION_DISTANCE,
  );
  return Math.max(0, reachedOffsets.length - 1);
}

export function useSectionScroll(): SectionScroll {
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const [activeIndex, setActiveIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef<number[]>([]);
  // The last sections cannot reach the top, so a selected one stays active until the next drag.
  const hasSelection = useRef(false);

  return {
    activeIndex,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScrollBeginDrag() {
        hasSelection.current = false;
      },
      onScrollToTop: () => setActiveIndex(0),
      onScroll({ nativeEvent }) {
        if (hasSelection.current) return;
        setActiveIndex(getActiveIndex(sectionOffsets.current, nativeEvent));
      },
    },
    setSectionOffset(index, offset) {
      sectionOffsets.current[index] = offset;
    },
    scrollToSection(index) {
      hasSelection.current = true;
      setActiveIndex(index);
      scrollRef.current?.scrollTo({ y: sectionOffsets.current[index], animated: !reducesMotion });
    },
  };
}

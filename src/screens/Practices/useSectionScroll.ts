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

interface Jump {
  offset: number;
  hasArrived: boolean;
}

export function useSectionScroll(): SectionScroll {
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const [activeIndex, setActiveIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef<number[]>([]);
  // The last sections cannot reach the top, so a jump's target stays active until the list
  // is dragged or leaves the offset at which the jump ended.
  const jump = useRef<Jump | null>(null);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const maxOffset = contentSize.height - layoutMeasurement.height;
    if (jump.current) {
      const isAtTarget = Math.abs(contentOffset.y - Math.min(jump.current.offset, maxOffset)) < 1;
      if (isAtTarget) jump.current.hasArrived = true;
      if (isAtTarget || !jump.current.hasArrived) return;
      jump.current = null;
    }
    const isAtEnd = contentOffset.y > maxOffset - 1;
    const reachedOffsets = sectionOffsets.current.filter(
      (offset) => isAtEnd || offset <= contentOffset.y + ACTIVATION_DISTANCE,
    );
    setActiveIndex(Math.max(0, reachedOffsets.length - 1));
  }

  return {
    activeIndex,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => trackScroll(nativeEvent),
      onScrollBeginDrag() {
        jump.current = null;
      },
    },
    setSectionOffset(index, offset) {
      sectionOffsets.current[index] = offset;
    },
    scrollToSection(index) {
      const offset = sectionOffsets.current[index] ?? 0;
      jump.current = { offset, hasArrived: false };
      setActiveIndex(index);
      scrollRef.current?.scrollTo({ y: offset, animated: !reducesMotion });
    },
  };
}

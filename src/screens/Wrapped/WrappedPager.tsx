/** The cards side by side, with the controls that page through and share them. */
import { useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { PagerControls } from './PagerControls';
import { WrappedCard } from './WrappedCard';
import { listCards } from './wrappedCards';
import { WrappedFrame } from './WrappedFrame';
import { Button } from '../../components/ui/Button';
import { useAppStore, useServices, useStores } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import type { Wrapped } from '../../rules/wrapped';
import { showError } from '../../stores/noticeStore';

interface WrappedPagerProps {
  wrapped: Wrapped;
}

export function WrappedPager({ wrapped }: WrappedPagerProps) {
  const { accessibility, images } = useServices();
  const { notices } = useStores();
  const { gutter, contentWidth } = useLayout();
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const [hidesScores] = useSetting('hidesScores');
  const cards = listCards(wrapped, useFormatters(), hidesScores);
  const [index, setIndex] = useState(0);
  const [isSharing, setIsSharing] = useState(false);
  const pagerRef = useRef<ScrollView>(null);
  const imageRef = useRef<View>(null);
  const pageWidth = contentWidth + 2 * gutter;

  // The scroll position is the only source of `index`, for swipes and buttons alike.
  function updateIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const card = cards[nearestIndex];
    if (!card || nearestIndex === index) return;
    setIndex(nearestIndex);
    accessibility.announce(`${card.topic}. ${card.headline} ${card.caption}`);
  }

  function scrollToCard(cardIndex: number): void {
    pagerRef.current?.scrollTo({ x: cardIndex * pageWidth, animated: !reducesMotion });
  }

  async function shareCard(): Promise<void> {
    if (!imageRef.current) return;
    setIsSharing(true);
    try {
      await images.shareView(imageRef.current);
    } catch {
      showError(notices, 'The image couldn’t be shared. Please try again.');
    }
    setIsSharing(false);
  }

  return (
    <WrappedFrame
      month={wrapped.month}
      isScrollable={false}
      footer={
        <>
          <PagerControls index={index} count={cards.length} onSelect={scrollToCard} />
          <Button label="Share image" icon="share-outline" isBusy={isSharing} onPress={shareCard} />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="wrapped-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={updateIndex}
      >
        {cards.map((content, cardIndex) => (
          <View
            key={content.topic}
            aria-hidden={cardIndex !== index}
            style={[styles.page, { width: pageWidth }]}
          >
            <ScrollView
              tabIndex={cardIndex === index ? 0 : -1}
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.pageContent, { paddingHorizontal: gutter }]}
            >
              <WrappedCard
                wrapped={wrapped}
                content={content}
                imageRef={cardIndex === index ? imageRef : undefined}
              />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
    </WrappedFrame>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  pageContent: { flexGrow: 1 },
});

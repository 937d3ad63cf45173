import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface TabRevealer {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Call it from each Tab's `onLayout`. Selection changes a Tab's width, so it causes that event. */
  revealSelectedTab: (tabId: string | null, event: LayoutChangeEvent) => void;
}

/** Scrolls a row of Tabs so that the selected one starts `leadingMargin` points from the edge. */
export function useRevealSelectedTab(
  selectedTabId: string | null,
  leadingMargin: number,
): TabRevealer {
  const scrollViewRef = useRef<ScrollView>(null);
  return {
    scrollViewRef,
    revealSelectedTab(tabId, { nativeEvent }) {
      if (tabId !== selectedTabId) return;
      scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - leadingMargin) });
    },
  };
}

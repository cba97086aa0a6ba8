import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { sizes } from '../theme/tokens.js';

// Leaves room under the input for its hint or error.
const CLEARANCE = sizes.touchTarget;

/**
 * Scrolls the focused input back into view once the keyboard has shortened its
 * scroll view. Returns props for that ScrollView or FlatList.
 *
 * @param {() => object} getScrollView A stable getter for the ScrollView instance.
 */
export function useScrollToFocusedInput(getScrollView) {
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput();
    const scrollView = getScrollView();
    if (!input || !scrollView) {
      return;
    }
    // The callback does not run for an input outside this scroll view.
    input.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const offset = Math.min(
          top,
          top + height + CLEARANCE - viewportHeightRef.current,
        );
        if (offset > scrollOffsetRef.current) {
          scrollView.scrollTo({ y: offset });
        }
      },
    );
  }, [getScrollView]);

  // iOS resizes the view before keyboardDidShow; Android resizes it after.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      if (Keyboard.isVisible()) {
        scrollToFocusedInput();
      }
    },
  };
}

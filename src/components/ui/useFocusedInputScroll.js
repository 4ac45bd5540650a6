// Scrolls the focused input back into view after the keyboard has shortened its ScrollView.
// iOS does not do so for a multi-line input, and neither system includes the error below it.
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const MESSAGE_CLEARANCE = 40;

/** Returns props for the ScrollView, whose ref is `scrollRef`. */
export const useFocusedInputScroll = scrollRef => {
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollRef.current;
    // measureLayout reports nothing for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const bottomOffset = top + height + MESSAGE_CLEARANCE - viewportRef.current.height;
        const requiredOffset = Math.min(top, bottomOffset);
        if (requiredOffset > viewportRef.current.offset) {
          scrollView.scrollTo({ y: requiredOffset, animated: false });
        }
      },
    );
  }, [scrollRef]);

  // iOS shortens the view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      if (Keyboard.isVisible()) {
        revealFocusedInput();
      }
    },
  };
};

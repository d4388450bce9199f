import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '@/theme';

type FieldKeeper = Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
  ref?: RefObject<ScrollView | null>;
  innerViewRef?: RefObject<View>;
};

/**
 * Props for a scroll view, which then shows the field being typed in when the keyboard takes its
 * room. Android and browsers do that by themselves.
 */
export function useFieldInView(): FieldKeeper {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return {};

  return {
    ref: scroller,
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      // A field outside the content, such as one in the footer, gets no answer.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + space.lg - layout.height;
          if (y > scrolled.current) scroller.current?.scrollTo({ y });
        },
      );
    },
  };
}

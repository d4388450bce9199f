import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '@/theme';

type FieldKeeper = Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;

/**
 * Props for a scroll view, which then shows the field being typed in when the keyboard takes its
 * room. Android and browsers do that by themselves.
 */
export function useFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View>,
): FieldKeeper {
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return {};

  return {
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

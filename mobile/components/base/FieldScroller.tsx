import { useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { RevealFault, useRevealFault } from './faults-in-view';
import { useFieldInView } from './field-in-view';

/** A scroll view that keeps the field being typed in, and the first wrong one, in view. */
export function FieldScroller(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  // react-native-web ignores `innerViewRef`, and React Native's types leave this method out.
  const attach = useCallback((view: ScrollView | null) => {
    scroller.current = view;
    if (view)
      content.current = (view as ScrollView & { getInnerViewRef(): View }).getInnerViewRef();
  }, []);
  return (
    <RevealFault value={useRevealFault(scroller, content)}>
      <ScrollView
        {...props}
        {...useFieldInView(scroller, content)}
        ref={attach}
        keyboardShouldPersistTaps="handled"
      />
    </RevealFault>
  );
}

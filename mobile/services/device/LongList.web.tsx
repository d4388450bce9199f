// In a browser FlashList forces several layouts for every change, and its recycled rows lose their
// order for the keyboard and screen readers. Here rows stay in the page's flow, between two spacers.
import {
  cloneElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { rowsWithin } from '@/utils/row-window';
import type { LongListProps } from './LongList';

/** Pixels drawn beyond each end of the view, once the first frame is out. */
const AHEAD = 400;
/** Scrolling draws again after this many pixels. */
const STEP = 100;
/** The least that a page's header takes of the window, and that a row takes. */
const [SHORT_HEADER, SHORT_ROW] = [80, 80];
/** The mean height of each kind of row, for those that have not been drawn yet. */
const usualHeights = new WeakMap<object, number>();

function noteHeights(
  resized: ResizeObserverEntry[],
  heights: Map<string, number>,
  kind: object,
): void {
  for (const { target, contentRect } of resized) {
    const { row } = (target as HTMLElement).dataset;
    if (row && contentRect.height) heights.set(row, contentRect.height);
  }
  if (heights.size > 0 && !usualHeights.has(kind)) {
    usualHeights.set(kind, [...heights.values()].reduce((a, b) => a + b) / heights.size);
  }
}

export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactNode {
  const { items = [], Row, header, empty, footer, subject, onEndReached, refreshControl } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [heights] = useState(() => new Map<string, number>());
  const [view, setView] = useState(() => ({
    subject,
    top: 0,
    height: innerHeight - SHORT_HEADER,
    ahead: 0,
  }));
  if (view.subject !== subject) setView({ ...view, subject, top: 0, ahead: 0 });
  const isScrolled = useRef(false);

  const follow = useCallback((hasResized: boolean) => {
    if (!scroller.current?.clientHeight || !rows.current) return;
    const { scrollTop, clientHeight: height } = scroller.current;
    const top = STEP * Math.round((scrollTop - rows.current.offsetTop) / STEP);
    isScrolled.current = scrollTop > 0;
    setView((old) =>
      old.top === top && old.ahead && !hasResized ? old : { ...old, top, height, ahead: AHEAD },
    );
  }, []);

  const observer = useRef<ResizeObserver>(null);
  const measure = useCallback(
    (element: HTMLDivElement) => {
      observer.current ??= new ResizeObserver((resized) => {
        noteHeights(resized, heights, Row);
        follow(true);
      });
      observer.current.observe(element);
      return () => observer.current?.unobserve(element);
    },
    [heights, Row, follow],
  );
  useLayoutEffect(() => {
    // Scrolling forces a layout, even to where the list already is.
    if (isScrolled.current) scroller.current?.scrollTo(0, 0);
    // An observer reports once at its start, which brings the rows ahead.
    return measure(scroller.current as HTMLDivElement);
  }, [measure, subject]);

  const usual = usualHeights.get(Row) ?? SHORT_ROW;
  const { shown, before, after } = rowsWithin(
    items,
    ({ id }) => heights.get(id) ?? usual,
    view.top - view.ahead,
    view.top + view.height + view.ahead,
  );
  const isNearEnd = items.length > 0 && after < view.height;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, items.length]);

  const list = (
    <div
      ref={scroller}
      className="box list"
      onScroll={() => follow(false)}
      onTouchMove={() => Keyboard.dismiss()}
    >
      {header}
      <div ref={rows}>
        <div className="spacer" style={{ height: before }} />
        {shown.map((item) => (
          <div key={item.id} ref={measure} className="box" data-row={item.id}>
            <Row item={item} />
          </div>
        ))}
        <div className="spacer" style={{ height: after }} />
      </div>
      {items.length === 0 && empty}
      {/* Out of sight, a spinner would keep the page busy all the same. */}
      {after === 0 && footer}
    </div>
  );
  return refreshControl ? cloneElement(refreshControl, {}, list) : list;
}

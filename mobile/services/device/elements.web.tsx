// React Native for Web gives every view and text a dozen hooks, for gestures and measuring that few
// of them use. These draw the plain ones as bare elements, whose base styles are in index.html.
import type { CSSProperties, MouseEvent, ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';
import type { PressProps, SceneProps } from './elements';

type Css = [className: string, inline: CSSProperties | null];
/** In a browser `StyleSheet` is also the function that turns styles into CSS. */
const compile = StyleSheet as unknown as (styles: unknown) => Css;

/** The CSS of each sequence of styles that has been seen, found by following them in order. */
interface Seen {
  css?: Css;
  next?: WeakMap<object, Seen>;
}
const seen: Seen = {};

function follow(from: Seen, style: unknown): Seen {
  if (!style) return from;
  if (Array.isArray(style)) return style.reduce<Seen>(follow, from);
  let found = (from.next ??= new WeakMap()).get(style);
  if (!found) from.next.set(style, (found = {}));
  return found;
}

type Attributes = Record<string, unknown> & { className: string; style?: CSSProperties };

function attributesOf(kind: string, style: unknown, others: object): Attributes {
  const [classes, inline] = (follow(seen, style).css ??= compile([style]));
  return { ...others, className: `${kind} ${classes}`, style: inline ?? undefined };
}

/** Whether a browser understands all of these props as they are. */
function arePlain(props: object): boolean {
  for (const name in props) {
    if (name !== 'children' && name !== 'role' && !name.startsWith('aria-')) return false;
  }
  return true;
}

export function Box(props: ViewProps): ReactNode {
  const { style, ...others } = props;
  return arePlain(others) ? <div {...attributesOf('box', style, others)} /> : <View {...props} />;
}

export function Words(props: TextProps): ReactNode {
  // A browser lets any text be selected, and `Label` has applied the limits on its scale.
  const { style, numberOfLines, selectable, allowFontScaling, maxFontSizeMultiplier, ...others } =
    props;
  if (!arePlain(others)) return <Text {...props} />;
  const kind = !numberOfLines ? 'words' : numberOfLines === 1 ? 'words line' : 'words lines';
  const attributes = attributesOf(kind, style, others);
  if (numberOfLines && numberOfLines > 1) {
    attributes.style = { ...attributes.style, WebkitLineClamp: numberOfLines };
  }
  return <span {...attributes} />;
}

export function Press({ style, onPress, ...others }: PressProps): ReactNode {
  function press(event: MouseEvent): void {
    event.stopPropagation();
    onPress?.();
  }
  return <button type="button" onClick={press} {...attributesOf('box press', style, others)} />;
}

export function Scene({ shown, children }: SceneProps): ReactNode {
  return (
    <div className="box scene" aria-hidden={!shown}>
      {children}
    </div>
  );
}

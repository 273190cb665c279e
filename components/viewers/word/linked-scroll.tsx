import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** A view scrolled by code fires a late scroll event, which must not move the view being dragged. */
const ECHO_MS = 200;

class Link {
  readonly views = new Set<ScrollView>();
  x = 0;
  private leader: ScrollView | undefined;
  private ledAt = 0;

  follow(view: ScrollView, x: number): void {
    const isEcho = view !== this.leader && Date.now() - this.ledAt < ECHO_MS;
    if (isEcho || Math.abs(x - this.x) < 1) return;
    [this.leader, this.ledAt, this.x] = [view, Date.now(), x];
    for (const other of this.views) if (other !== view) other.scrollTo({ x, animated: false });
  }

  moveTo(x: number): void {
    [this.leader, this.ledAt, this.x] = [undefined, Date.now(), x];
    for (const view of this.views) view.scrollTo({ x, animated: false });
  }
}

/** Scrolls the table around a view sideways until the view is in sight. */
export const RevealSideways = createContext<((view: View) => void) | undefined>(undefined);

const links = new WeakMap<object, Link>();
const linkOf = (group: object) => links.get(group) ?? links.set(group, new Link()).get(group)!;

interface LinkedScrollProps {
  group: object;
  /** A bar that stays in sight says that there are more columns. */
  hasBar: boolean;
  /** Of the part that is in sight. */
  width: number;
  children: ReactNode;
}

/** Scrolls sideways together with the others of its group: the pieces of one wide table. */
export function LinkedScroll({ group, hasBar, width, children }: LinkedScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const catchUp = () => scroller.current?.scrollTo({ x: linkOf(group).x, animated: false });

  const content = useRef<View>(null);

  function reveal(view: View) {
    if (!content.current) return;
    view.measureLayout(content.current, (left, _top, ownWidth) => {
      const link = linkOf(group);
      if (left < link.x || left + ownWidth > link.x + width)
        link.moveTo(Math.max(0, left - Math.max(width - ownWidth, 0) / 2));
    });
  }

  useEffect(() => {
    const view = scroller.current;
    if (!view) return;
    const { views, x } = linkOf(group);
    views.add(view);
    view.scrollTo({ x, animated: false });
    return () => void views.delete(view);
  }, [group]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={hasBar}
      persistentScrollbar
      scrollEventThrottle={16}
      onContentSizeChange={catchUp}
      onScroll={({ nativeEvent }) =>
        scroller.current && linkOf(group).follow(scroller.current, nativeEvent.contentOffset.x)
      }
      style={styles.scroller}
    >
      <View ref={content} collapsable={false}>
        <RevealSideways value={reveal}>{children}</RevealSideways>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });

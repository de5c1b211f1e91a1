import { type ReactElement, type Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

const SWIPE_THRESHOLD = 10;
/** A flick lands where it would be after this long. Paging would undo a slow drag, however far it went. */
const FLICK_SECONDS = 0.2;

interface SlidesProps<Item> {
  items: Item[];
  width: number;
  height: number;
  renderItem: (item: Item) => ReactElement;
  onMove: () => void;
  onSettle: (index: number) => void;
  ref: Ref<CarouselRef>;
}

/** Leaves vertical drags to the page. */
function sidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

export function Slides<Item>({
  items,
  width,
  height,
  renderItem,
  onMove,
  onSettle,
  ref,
}: SlidesProps<Item>): ReactElement {
  return (
    <GestureHandlerRootView style={{ width, height }}>
      <Carousel
        ref={ref}
        testID="carousel"
        data={items}
        loop={false}
        snapMode="nearest"
        snapMomentum={FLICK_SECONDS}
        itemSize={width}
        renderItem={({ item }) => renderItem(item)}
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={onMove}
        onSnapToItem={onSettle}
        style={{ width, height }}
      />
    </GestureHandlerRootView>
  );
}

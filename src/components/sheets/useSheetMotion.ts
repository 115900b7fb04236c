import { useRef } from 'react';
import {
  type GestureResponderEvent,
  type GestureResponderHandlers,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';

const DISMISS_DISTANCE = 80;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetMotion {
  backdropStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in on mount, and calls `onDismiss` when it is dragged down and released. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const dragStartY = useRef(0);
  const getDragDistance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  const resetDragOffset = (): void =>
    dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));

  return {
    backdropStyle: useAnimatedStyle<ViewStyle>(() => ({
      opacity: progress.get(),
    })),
    panelStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [
        { translateY: (1 - progress.get()) * windowHeight + dragOffset.get() },
      ],
    })),
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant(event) {
        dragStartY.current = event.nativeEvent.pageY;
      },
      onResponderMove: event => dragOffset.set(getDragDistance(event)),
      onResponderRelease(event) {
        resetDragOffset();
        if (getDragDistance(event) > DISMISS_DISTANCE) {
          onDismiss();
        }
      },
      onResponderTerminate: resetDragOffset,
    },
  };
}

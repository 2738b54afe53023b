import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

export interface RiseProps {
  /** Its place among those that arrive together. Each starts a moment after the last. */
  order: number;
  children: ReactNode;
}

/** Eases its content up into place, unless the carer has asked their device for less motion. */
export function Rise({ order, children }: RiseProps) {
  return (
    <Animated.View entering={FadeInDown.duration(220).delay(order * 40)}>{children}</Animated.View>
  );
}

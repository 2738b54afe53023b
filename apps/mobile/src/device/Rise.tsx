import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

export interface RiseProps {
  /** Its place among those that arrive together. Each takes a moment longer than the last. */
  order: number;
  children: ReactNode;
}

/** Eases its content up into place, unless the carer has asked their device for less motion. */
export function Rise({ order, children }: RiseProps) {
  const [translateY] = useState(() => new Animated.Value(14));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      const duration = reduced ? 0 : 200 + order * 50;
      Animated.timing(translateY, { toValue: 0, duration, useNativeDriver: true }).start();
    });
  }, [order, translateY]);
  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}

import type { RiseProps } from './Rise';

const FROM = { transform: 'translateY(14px)', offset: 0 };

/** The browser's own animations run off the main thread, which Animated's don't on the web. */
export function Rise({ order, children }: RiseProps) {
  function animateOnce(element: HTMLDivElement | null) {
    if (!element || element.dataset.risen || matchMedia('(prefers-reduced-motion)').matches) return;
    element.dataset.risen = 'true';
    element.animate([FROM], { duration: 200 + order * 50, easing: 'ease-out' });
  }
  return <div ref={animateOnce}>{children}</div>;
}

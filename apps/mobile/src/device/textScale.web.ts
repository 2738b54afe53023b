import { create } from 'zustand';

const PROBE_SIZE = 16;

export const useTextScale = create<number>(() => 1);

// A browser doesn't report text-only zoom, so a hidden box one letter wide is watched.
const probe = document.body.appendChild(document.createElement('span'));
probe.style.cssText = `position: fixed; top: 0; visibility: hidden; width: 1em; font-size: ${PROBE_SIZE}px`;
new ResizeObserver(() => useTextScale.setState(probe.offsetWidth / PROBE_SIZE, true)).observe(
  probe,
);

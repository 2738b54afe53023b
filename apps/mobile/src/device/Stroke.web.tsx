import type { StrokeProps } from './Stroke';

/** A browser needs no library for this, and a screen of icons draws sooner without one. */
export function Stroke({ size, path }: StrokeProps) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <path {...path} />
    </svg>
  );
}

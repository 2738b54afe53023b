import Svg, { Path } from 'react-native-svg';

export interface StrokeProps {
  size: number;
  /** One path, on a grid of 24 by 24. */
  path: {
    d: string;
    stroke: string;
    fill: string;
    strokeWidth: number;
    strokeLinecap: 'round';
    strokeLinejoin: 'round';
  };
}

export function Stroke({ size, path }: StrokeProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path {...path} />
    </Svg>
  );
}

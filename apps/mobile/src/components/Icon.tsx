import { Stroke } from '@/device/Stroke';
import type { Colour } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

const PATHS = {
  play: 'M8 5.5v13l10.5-6.5z',
  pause: 'M7.5 6h2v12h-2zM14.5 6h2v12h-2z',
  stop: 'M7 7h10v10H7z',
  microphone: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  bin: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  send: 'M12 15V4M8 7.5l4-4 4 4M5 13v7h14v-7',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9l6 6 6-6',
  up: 'M6 15l6-6 6 6',
  close: 'M6 6l12 12M18 6L6 18',
  plus: 'M12 5v14M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  refresh: 'M19.5 13.5A7.6 7.6 0 1 1 18 7l2 2.5M20 4.5v5h-5',
  swap: 'M4 8h15l-4-4M20 16H5l4 4',
  hide: 'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16M6.5 6.5l11 11',
  heart:
    'M12 20C6 16 3.5 12.7 3.5 9.3A4.5 4.5 0 0 1 12 7.2a4.5 4.5 0 0 1 8.5 2.1C20.5 12.7 18 16 12 20z',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13M15.5 15.5L20 20',
  filter: 'M4 7h16M7 12h10M10 17h4',
  edit: 'M4 20l1-4.5L16 4.5 19.5 8l-11 11zM13.5 7l3.5 3.5',
} as const;

const PEN = { strokeWidth: 2.4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export type IconName = keyof typeof PATHS;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: number;
  filled?: boolean;
}

export function Icon({ name, colour = 'ink', size = 22, filled }: IconProps) {
  const paint = usePalette()[colour];
  const fill = filled ? paint : 'none';
  return <Stroke size={size} path={{ d: PATHS[name], stroke: paint, fill, ...PEN }} />;
}

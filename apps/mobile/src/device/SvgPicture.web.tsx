import type { SvgPictureProps } from './SvgPicture';

/** A browser draws one image far faster than React builds its shapes. */
export function SvgPicture({ svg, size }: SvgPictureProps) {
  return (
    <img
      alt=""
      width={size}
      height={size}
      draggable={false}
      src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
    />
  );
}

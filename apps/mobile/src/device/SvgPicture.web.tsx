import type { SvgPictureProps } from './SvgPicture';

/**
 * Only for the app's own bundled pictures, since the markup goes into the page as it is. An image
 * would cost a document of its own, and React would build each shape in turn.
 */
export function SvgPicture({ svg, size }: SvgPictureProps) {
  return (
    <span
      aria-hidden
      style={{ display: 'grid', flex: 'none', width: size, height: size, contain: 'strict' }}
      dangerouslySetInnerHTML={{ __html: svg }}
    />
  );
}

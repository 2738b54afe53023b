import { SvgXml } from 'react-native-svg';

export interface SvgPictureProps {
  svg: string;
  size: number;
}

export function SvgPicture({ svg, size }: SvgPictureProps) {
  return <SvgXml xml={svg} width={size} height={size} aria-hidden />;
}

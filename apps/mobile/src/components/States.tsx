import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';
import { PictureTile } from './Picture';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyProps {
  picture: string;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** For a list or screen with nothing to show, whether it is empty or has failed. */
export function Empty({ picture, title, text, children }: EmptyProps) {
  return (
    <Stack style={styles.centre}>
      <PictureTile name={picture} size={88} tone="sun" round />
      <Text variant="heading" centred>
        {title}
      </Text>
      {text ? (
        <Text colour="muted" centred>
          {text}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function Loading() {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().sky}
      aria-label="Loading"
      style={styles.centre}
    />
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', paddingVertical: space.xxl } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openSystemSettings } from '@/device/systemSettings';
import type { Tone } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Picture } from './Picture';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

interface NoticeProps {
  picture: string;
  title?: string;
  text: string;
  tone?: Tone;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ picture, title, text, tone = 'sky', children }: NoticeProps) {
  const large = useLargeText();
  return (
    <Card tone={tone}>
      <Inline style={styles.top}>
        {!large && <Picture name={picture} size={28} />}
        <Stack gap="xs" grow>
          {title && <Text variant="label">{title}</Text>}
          <Text variant="small">{text}</Text>
        </Stack>
      </Inline>
      {children ? (
        <Inline wrap gap="sm">
          {children}
        </Inline>
      ) : null}
    </Card>
  );
}

/** Says why a denied permission is wanted, and how to allow it. */
export function PermissionNotice({ text, children, ...notice }: Omit<NoticeProps, 'tone'>) {
  const how = openSystemSettings ? '' : ' To allow it, open this site’s settings in your browser.';
  return (
    <Notice tone="sun" text={text + how} {...notice}>
      {openSystemSettings && <Button compact label="Open Settings" onPress={openSystemSettings} />}
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });

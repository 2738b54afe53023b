import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'md'} style={!action && styles.section}>
      <Inline wrap gap="xs" style={styles.heading}>
        <Text variant="heading">{title}</Text>
        {action && <Button compact kind="quiet" style={styles.action} {...action} />}
      </Inline>
      <Stack>{children}</Stack>
    </Stack>
  );
}

interface DisclosureProps {
  title: string;
  /** What is set inside, shown while it is shut. */
  detail: string;
  picture: string;
  /** Holds it open, as when a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ forceOpen, children, ...row }: DisclosureProps) {
  const [opened, setOpened] = useState(false);
  if (forceOpen && !opened) setOpened(true);
  return (
    <Stack gap="xs">
      <Row
        {...row}
        tone="sun"
        aria-expanded={opened}
        onPress={() => setOpened(!opened)}
        trailing={<Icon name={opened ? 'up' : 'down'} colour="muted" size={18} />}
      />
      {opened && <Stack style={styles.inside}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  heading: { justifyContent: 'space-between' },
  action: { marginRight: -space.md },
  inside: { paddingBottom: space.lg },
});

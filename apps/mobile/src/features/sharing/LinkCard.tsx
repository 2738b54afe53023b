import type { ShareLink } from '@planner/shared';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { size, typeScale } from '@/theme/tokens';
import { copyLink } from './copyLink';
import { revokeLink, unsentRevokes } from './links';
import { lifeInWords, scopeInWords, viewsInWords } from './linkWords';

export function LinkCard({ link, now }: { link: ShareLink; now: Date }) {
  const revokeIsUnsent = unsentRevokes.useValue().includes(link.id);
  const revoke = () => revokeLink(link.id).then(() => showToast('Link revoked'));

  async function askThenRevoke() {
    const agreed = await confirm({
      title: 'Revoke this link?',
      text: 'It stops working for everyone who has it. You can always make a new one.',
      action: 'Revoke link',
      cancelLabel: 'Keep it',
    });
    if (agreed) await revoke();
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{scopeInWords(link)}</Text>
        <Text variant="small">{viewsInWords(link, now)}</Text>
        <Text variant="small" colour="muted">
          {lifeInWords(link, now)}
        </Text>
      </Stack>
      <TextField
        label="Address"
        hideLabel
        readOnly
        selectTextOnFocus
        value={link.url}
        style={styles.address}
      />
      {revokeIsUnsent ? (
        <Notice
          picture="⏳"
          tone="sun"
          title="This link is still active"
          text="Your revoke hasn’t reached the server. The app keeps trying while it’s open."
        >
          <Button compact label="Try now" onPress={revoke} />
        </Notice>
      ) : (
        <Inline wrap gap="sm">
          <Button
            compact
            kind="secondary"
            label="Copy link"
            style={styles.button}
            onPress={() => copyLink(link)}
          />
          <Button
            compact
            kind="danger"
            label="Revoke"
            style={styles.button}
            onPress={askThenRevoke}
          />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { minHeight: size.touch, paddingVertical: 0, fontSize: typeScale.small.fontSize },
  button: { flexGrow: 1 },
});

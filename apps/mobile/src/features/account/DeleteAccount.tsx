import { messageOf } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { currentSession, eraseSession, useAccountEmail } from '@/data/session';

export function DeleteAccount() {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const [failure, setFailure] = useState<string | null>(null);

  async function deleteAccount() {
    const agreed = await confirm({
      title: 'Delete everything for good?',
      text: `Nobody can bring back the memories of ${email} afterwards.`,
      action: 'Delete everything',
      cancelLabel: 'Keep my account',
    });
    if (!agreed) return;
    setFailure(null);
    // If only the reply is lost, the next sync is told that the account is deleted, and erases it.
    await currentSession()
      .api.deleteAccount()
      .then(eraseSession, (error) => setFailure(messageOf(error)));
  }

  const footer = (
    <>
      {failure && (
        <Text variant="small" colour="coral" role="alert" centred>
          {failure} Nothing was deleted from this device.
        </Text>
      )}
      <Button kind="danger" label="Delete my account" onPress={deleteAccount} />
    </>
  );
  return (
    <Screen title="Delete account" subtitle={email} footer={footer}>
      <Notice
        picture="📦"
        title="Keep a copy first"
        text="Deleting can’t be undone. Export your memories now if you may ever want them."
      >
        <Button compact label="Export memories" onPress={() => navigation.navigate('Export')} />
      </Notice>
      <Section title="What goes">
        <RowCard>
          <Row
            picture="📸"
            tone="coral"
            title="Every memory"
            detail="With its photos and voice notes, on the server and this device"
          />
          <Row
            picture="🧸"
            tone="sun"
            title="Your children and activities"
            detail="With your favourites, and any trial or plan"
          />
          <Row
            picture="💌"
            tone="plum"
            title="Every share link"
            detail="They stop working at once"
          />
          <Row
            picture="📱"
            title="The copy on your other devices"
            detail="When each signed-in one next connects, even what it hadn’t backed up"
          />
        </RowCard>
      </Section>
    </Screen>
  );
}

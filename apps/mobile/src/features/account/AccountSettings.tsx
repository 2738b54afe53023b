import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAccountEmail } from '@/data/session';
import { SubscriptionRow } from '../billing/SubscriptionRow';
import { signOut } from './signOut';

export function AccountSettings() {
  const navigation = useNavigation();
  const email = useAccountEmail();
  return (
    <Section title="Account">
      <RowCard>
        <Row picture="✉️" title="Signed in as" detail={email} />
        <SubscriptionRow />
        <Row picture="🚪" tone="sun" title="Sign out" onPress={signOut} />
        <Row
          picture="🗑️"
          tone="coral"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowCard>
    </Section>
  );
}

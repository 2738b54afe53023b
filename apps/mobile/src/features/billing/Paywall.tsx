import { FREE_BROWSE_LIMIT, isEntitled, type GatedFeature } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSinglePress } from '@/components/Button';
import { Picture } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text, type TextProps } from '@/components/Text';
import { showError } from '@/components/toast';
import { useLocalTime } from '@/components/useLocalTime';
import type { Plan } from '@/device/billing';
import { paywallColours, radius, size, space } from '@/theme/tokens';
import { describeEntitlement } from './describeEntitlement';
import { billing, restorePurchases, startTrial, useEntitlement } from './useEntitlement';

const WHY_IT_OPENED: Record<GatedFeature, string> = {
  ideas: 'Daily ideas need a trial or a plan.',
  browse: `Browsing past ${FREE_BROWSE_LIMIT} activities needs a trial or a plan.`,
  builder: 'Making your own activities needs a trial or a plan.',
  memory: 'New memories need a trial or a plan.',
};

const TITLES = {
  none: 'A little play, every day',
  trial: 'Your free trial is running',
  active: 'You have the family plan',
  expired: 'Your trial or plan has ended',
};

const BENEFITS = [
  { picture: '☀️', text: 'Daily ideas for their exact age' },
  { picture: '🧩', text: 'Every activity, plus your own' },
  { picture: '📸', text: 'Photos, voice notes and words' },
  { picture: '💌', text: 'A journal relatives can follow' },
];

const Words = (props: TextProps) => <Text style={styles.words} {...props} />;

function Action({ label, onPress, main }: { label: string; onPress(): unknown; main?: boolean }) {
  const { busy, press } = useSinglePress(onPress);
  const color = main ? paywallColours.onAction : paywallColours.ink;
  return (
    <Tappable onPress={press} aria-busy={busy} style={[styles.action, main && styles.mainAction]}>
      {busy && <ActivityIndicator color={color} aria-hidden />}
      <Text variant={main ? 'strong' : 'label'} centred style={{ color }}>
        {label}
      </Text>
    </Tappable>
  );
}

/** `onUnlocked` is for when it is a screen of its own; inside a `Gate`, the gate simply opens. */
export function Paywall({ feature, onUnlocked }: { feature?: GatedFeature; onUnlocked?(): void }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const entitlement = useEntitlement();
  const now = new Date(useLocalTime());
  const status = entitlement?.status ?? 'none';
  const [plans, setPlans] = useState<Plan[]>([]);
  useEffect(() => void billing().getPlans().then(setPlans, showError), []);
  const trialOpen = entitlement?.status === 'none';
  const isRunning = entitlement && isEntitled(entitlement, now);
  const lead = isRunning
    ? describeEntitlement(entitlement, now).detail
    : feature && WHY_IT_OPENED[feature];

  return (
    <LinearGradient
      colors={paywallColours.ground}
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={[styles.column, styles.body]} tabIndex={0}>
        <Stack gap="sm" style={styles.centre}>
          <Picture name="🪁" size={80} />
          <Words variant="title" centred>
            {TITLES[status]}
          </Words>
          {lead && <Words centred>{lead}</Words>}
        </Stack>
        <Stack>
          {BENEFITS.map(({ picture, text }) => (
            <Inline key={text}>
              <Picture name={picture} size={28} />
              <Words variant="label">{text}</Words>
            </Inline>
          ))}
        </Stack>
        <Stack gap="sm">
          {plans
            .filter((plan) => trialOpen || plan.id !== 'trial')
            .map((plan) => (
              <Stack
                key={plan.id}
                gap="xs"
                style={[styles.plan, plan.id === 'trial' && styles.offered]}
              >
                <Words variant="strong">{plan.name}</Words>
                <Words variant="small">{plan.terms}</Words>
              </Stack>
            ))}
          <Words variant="small" centred>
            This app takes no payment. Whoever runs your server switches the family plan on; then
            tap Restore purchases. Viewing, sharing and exporting your memories is always free.
          </Words>
        </Stack>
      </ScrollView>
      <Stack gap="xs" style={styles.column}>
        {trialOpen && (
          <Action main label="Start trial" onPress={() => startTrial().then(onUnlocked)} />
        )}
        <Inline wrap gap="xs" style={styles.exits}>
          <Action
            main={!trialOpen}
            label="Restore purchases"
            onPress={() => restorePurchases().then(onUnlocked)}
          />
          <Action label="Not now" onPress={() => navigation.goBack()} />
        </Inline>
      </Stack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: paywallColours.ground[0] },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  centre: { alignItems: 'center' },
  words: { color: paywallColours.ink },
  plan: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: paywallColours.panel,
  },
  offered: { borderColor: paywallColours.action },
  exits: { justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  mainAction: {
    width: '100%',
    minHeight: size.button,
    borderRadius: radius.hero,
    backgroundColor: paywallColours.action,
  },
});

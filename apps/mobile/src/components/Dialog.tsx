import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  text: string;
  answers: { value: Answer; label: string; kind?: ButtonProps['kind'] }[];
  cancelLabel?: string;
}

const useOpenQuestion = create<{
  open: (Question<unknown> & { resolve(answer: unknown): void }) | null;
}>(() => ({ open: null }));

/** Resolves with the chosen answer's value, or null if the carer backs out. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  // It would cover the answers.
  Keyboard.dismiss();
  useOpenQuestion.getState().open?.resolve(null);
  return new Promise((resolve) => useOpenQuestion.setState({ open: { ...question, resolve } }));
}

/** Asks before something that is hard to take back. */
export async function confirm({
  action,
  ...question
}: Omit<Question<true>, 'answers'> & { action: string }): Promise<boolean> {
  return (
    (await ask({ ...question, answers: [{ value: true, label: action, kind: 'danger' }] })) ?? false
  );
}

export function DialogHost() {
  const styles = useStyles();
  const { open } = useOpenQuestion();
  if (!open) return null;
  const answer = (value: unknown) => {
    useOpenQuestion.setState({ open: null });
    open.resolve(value);
  };
  return (
    <Modal
      transparent
      // While one is fading out, iOS won't present the next question or the share sheet.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={open.title}
      onRequestClose={() => answer(null)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <View style={styles.dialog}>
          <Text variant="heading">{open.title}</Text>
          <Text colour="muted">{open.text}</Text>
          {open.answers.map(({ value, ...button }) => (
            <Button key={button.label} onPress={() => answer(value)} {...button} />
          ))}
          <Button kind="quiet" label={open.cancelLabel ?? 'Cancel'} onPress={() => answer(null)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.hero,
    backgroundColor: palette.card,
  },
}));

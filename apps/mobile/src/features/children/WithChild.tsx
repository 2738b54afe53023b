import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { useActiveChild, type Child } from './useChildren';

/** For a screen that is about the active child. It starts afresh when the child is switched. */
export function WithChild({
  title,
  children,
}: {
  title: string;
  children(child: Child): ReactNode;
}) {
  const child = useActiveChild();
  if (child) return <Fragment key={child.id}>{children(child)}</Fragment>;
  return <NoChildYet title={title} />;
}

export function NoChildYet({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      footer={<Button label="Add a child" onPress={() => navigation.navigate('AddChild')} />}
    >
      <Empty
        picture="🧸"
        title="Who are we playing with?"
        text="Add a name and a birth date, and the first ideas are one tap away."
      />
    </Screen>
  );
}

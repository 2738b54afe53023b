import { plural } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import { useBacklog } from '@/features/account/useBacklog';
import { WithChild } from '@/features/children/WithChild';
import { LinkForm } from '@/features/sharing/LinkForm';
import { LinkList } from '@/features/sharing/LinkList';
import { knownLinks } from '@/features/sharing/links';
import { useLinkRefresh } from '@/features/sharing/useLinkRefresh';

export function ShareLinksScreen() {
  const navigation = useNavigation();
  const links = knownLinks.useValue();
  const { failure, refresh } = useLinkRefresh();
  const unsent = useBacklog()?.memories ?? 0;
  return (
    <Screen
      title="Share links"
      footer={<Button label="New link" onPress={() => navigation.navigate('NewShareLink')} />}
    >
      {failure && (
        <Notice
          picture="📡"
          tone="sun"
          title={links ? 'This list may be out of date' : 'Your links didn’t load'}
          text={failure.message}
        >
          <Button compact label="Try again" onPress={refresh} />
        </Notice>
      )}
      {unsent > 0 && (
        <Notice
          picture="⏳"
          text={`${plural(unsent, 'memory is', 'memories are')} waiting to back up. Until then, links show what was there before.`}
        />
      )}
      {links ? <LinkList links={links} /> : !failure && <Loading />}
      {links?.length === 0 && (
        <Empty
          picture="💌"
          title="Let relatives follow along"
          text="A link opens one child’s memories in any browser, with no account or app. You can revoke it at any time."
        />
      )}
    </Screen>
  );
}

export const NewShareLinkScreen = () => (
  <WithChild title="New share link">{(child) => <LinkForm firstChild={child} />}</WithChild>
);

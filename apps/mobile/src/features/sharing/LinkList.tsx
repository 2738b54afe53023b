import { plural, type ShareLink } from '@planner/shared';
import { RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Disclosure, Section } from '@/components/Section';
import { useLocalTime } from '@/components/useLocalTime';
import { useChildren } from '../children/useChildren';
import { LinkCard } from './LinkCard';
import { lifeInWords, scopeInWords, standingOf, viewsInWords } from './linkWords';

function ChildLinks({ name, links, now }: { name: string; links: ShareLink[]; now: Date }) {
  if (links.length === 0) return null;
  const active = links.filter((link) => standingOf(link, now) === 'active');
  const ended = links.filter((link) => !active.includes(link));
  return (
    <Section title={name}>
      {active.map((link) => (
        <LinkCard key={link.id} link={link} now={now} />
      ))}
      {ended.length > 0 && (
        <RowCard>
          <Disclosure picture="🔒" title="No longer active" detail={plural(ended.length, 'link')}>
            {ended.map((link) => (
              <Row
                key={link.id}
                title={scopeInWords(link)}
                detail={`${lifeInWords(link, now)}\n${viewsInWords(link, now)}`}
              />
            ))}
          </Disclosure>
        </RowCard>
      )}
    </Section>
  );
}

export function LinkList({ links }: { links: ShareLink[] }) {
  const children = useChildren();
  const now = new Date(useLocalTime());
  const ofDeletedChildren = links.filter(
    (link) => standingOf(link, now) === 'active' && !children.some(({ id }) => id === link.childId),
  );
  return (
    <>
      {children.map(({ id, name }) => (
        <ChildLinks
          key={id}
          name={name}
          links={links.filter(({ childId }) => childId === id)}
          now={now}
        />
      ))}
      <ChildLinks name="A deleted child" links={ofDeletedChildren} now={now} />
      {ofDeletedChildren.length > 0 && (
        <Notice
          picture="⏳"
          tone="sun"
          text="A deleted child’s links stay active until the deletion reaches the server."
        />
      )}
    </>
  );
}

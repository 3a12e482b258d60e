import { can } from '@asara/contract/rules/roles';
import type { ReactNode } from 'react';
import { Mark } from '../../pages/Mark';
import { useText } from '../frame/pageSettings';
import { frameText } from '../frame/text';
import { useVisit } from '../frame/visit';
import { AccountLinks } from './AccountLinks';
import { Icon } from './Icon';
import { Note } from './Note';
import { Shell } from './Shell';

const Menu = () => {
  const visit = useVisit();
  const here = `${visit.request.url.split('?')[0]}/`;
  const entries = visit.sections
    .flatMap(({ navigation = [] }) => navigation)
    .filter(({ needs }) => visit.can(needs));
  const [current] = entries
    .filter(({ path }) => here.startsWith(`${visit.href(path)}/`))
    .sort((a, b) => b.path.length - a.path.length);
  return (
    <nav className="menu" aria-label={useText(frameText).area}>
      {entries.map((entry) => (
        <a
          key={entry.path}
          href={visit.href(entry.path)}
          aria-current={entry === current ? 'page' : undefined}
        >
          <Icon name={entry.icon} />
          {entry.label(visit.language)}
        </a>
      ))}
    </nav>
  );
};

interface PageProps {
  title: string;
  lead?: ReactNode;
  /** The page above this one. */
  back?: { path: string; label: string };
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a community's pages: menu, title and the message of the last save. */
export const Page = ({ title, lead, back, actions, children }: PageProps) => {
  const { community, caller, isInApp, href, takeMessage } = useVisit();
  const text = useText(frameText);
  const message = takeMessage();
  const managesOthers =
    caller.memberships.filter(({ roles }) => can(roles, 'runMinyan')).length > 1;
  return (
    <Shell title={`${title} · ${community.name}`}>
      <div className="frame">
        <header className="side">
          <a className="skip button" href="#page">
            {text.skip}
          </a>
          {!isInApp && (
            <p className="brand">
              <Mark size={40} />
              <span>
                <strong>{community.name}</strong> <small>{text.area}</small>
              </span>
            </p>
          )}
          <Menu />
        </header>
        <main id="page">
          {back && (
            <a className="back" href={href(back.path)}>
              <Icon name="back" />
              {back.label}
            </a>
          )}
          <div className="title">
            <div>
              <h1>{title}</h1>
              {lead && <p className="quiet">{lead}</p>}
            </div>
            {actions && <div className="actions">{actions}</div>}
          </div>
          {message && <Note tone="done">{message}</Note>}
          {children}
        </main>
        {!isInApp && (
          <footer className="foot">
            {managesOthers && (
              <a className="button plain" href="/manage">
                {text.switchCommunity}
              </a>
            )}
            <AccountLinks />
          </footer>
        )}
      </div>
    </Shell>
  );
};

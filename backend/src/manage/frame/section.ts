import type { Language } from '@asara/contract/rules/language';
import type { Ability } from '@asara/contract/rules/roles';
import type { FastifyReply } from 'fastify';
import type { ReactElement, ReactNode } from 'react';
import type { PersonRow } from '../../communities/tables';
import type { IconName } from '../ui/Icon';
import type { Visit } from './visit';

/** A page to draw, or what `visit.redirect` or `visit.sendFile` gave. */
export type Outcome = ReactElement | FastifyReply | void;

/** The path goes after /manage/:communityId. Anyone without the ability is refused. */
type AddPage = (
  path: string,
  needs: Ability,
  handle: (visit: Visit) => Outcome | Promise<Outcome>,
) => void;

export interface Pages {
  get: AddPage;
  post: AddPage;
}

export interface SetupStep {
  title: string;
  why: string;
  path: string;
  isDone: boolean;
}

/** What one folder adds to the management area. */
export interface Section {
  routes?(pages: Pages): void;
  /** An entry is the current one on every page under its path. */
  navigation?: {
    path: string;
    needs: Ability;
    icon: IconName;
    label(language: Language): string;
  }[];
  stylesheet?: string;
  /** Runs on every page, once it is parsed. */
  script?: string;
  /** For admins: `Figure`s on the Overview. */
  overviewFigures?(visit: Visit): Promise<ReactNode>;
  /** For admins: what a new community has to do, on the Overview. */
  setupSteps?(visit: Visit): Promise<SetupStep[]>;
  /** `Card`s on a person's page. */
  personPanel?(visit: Visit, person: PersonRow): Promise<ReactNode>;
}

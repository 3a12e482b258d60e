import type { Language } from '@asara/contract/rules/language';
import type { CommunityRow } from '../communities/tables';
import type { Context } from '../context';
import type { MailContent } from '../mail/composeMail';
import type { Mail } from '../mail/mailer';

export interface Recipient {
  personId: string;
  name: string;
  language: Language;
}

export interface NoticeContent {
  /** Title and body show on a locked phone, so they hold no amount. */
  title: string;
  body: string;
  /** The app's screen that a tap opens, such as `/service/ID`. */
  path: string;
  /** Offers "I'll be there" and "On my way" for this service. */
  answerServiceId?: string;
  /** By default the title is the subject and heading, and the body the only paragraph. */
  mail?: Partial<Pick<MailContent, 'subject' | 'heading' | 'paragraphs' | 'figure'>> &
    Pick<Mail, 'attachments'>;
}

/** Returns null if the notice no longer applies to `recipient`. */
export type NoticeWriter = (recipient: Recipient) => NoticeContent | null;

/** A sort of notice. Its feature lists it under `notices`, and queues it with `queueNotice`. */
export interface NoticeKind<Payload = never> {
  /** Stored with each notice, as is the payload. */
  name: string;
  /** Skips whoever has turned the community's switch off, and its mail links to that switch. */
  followsNotifySwitch?: boolean;
  /** For documents: mailed even to those who get it by push, and to former members. */
  alwaysMailed?: boolean;
  /** A payload field. A newer notice of this kind with the same value supersedes an unsent one. */
  collapseKey?: string;
  /**
   * Reads what the notice is about, afresh for each batch of recipients. Null means that it is
   * stale, and drops whatever is still unsent.
   */
  prepare(
    context: Context,
    payload: Payload,
    community: CommunityRow,
  ): Promise<NoticeWriter | null>;
}

export type FindKind = (name: string) => NoticeKind | undefined;

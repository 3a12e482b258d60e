import type { NoticeAnswer } from '@asara/contract/rules/notices';
import type { Notice } from '@asara/contract/schemas/notices';

/** `askable` is off too, but the system will still show its question. */
export type NoticePermission = 'granted' | 'askable' | 'denied';

export interface NoticeTap {
  notice: Notice;
  /** The button, or null for the notification itself. */
  answer: NoticeAnswer | null;
  /** Android's buttons leave the app where it is. */
  opensApp: boolean;
}

/** Resolves once the tap is stored. One tap may be handed over more than once. */
export type TapHandler = (tap: NoticeTap) => Promise<void>;

export interface NotifierWords {
  answers: Record<NoticeAnswer, string>;
  channels: { callOuts: string; notices: string };
}

/** The phone's notification centre. */
export interface Notifier {
  /** Sets up the channels and the buttons, or rewords them. */
  prepare(words: NotifierWords): Promise<void>;
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  openSettings(): Promise<void>;
  show(notice: Notice): Promise<void>;
  dismissAll(): Promise<void>;
  /** Starts with the tap that launched the app. Gives the function that stops listening. */
  onTap(handler: TapHandler): () => void;
}

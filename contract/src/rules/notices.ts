import { SECOND } from './time';

/** A live stream is never silent for longer than this. */
export const LIVE_HEARTBEAT = 20 * SECOND;

/** The buttons of a call-out's notification. */
export const NOTICE_ANSWERS = ['confirmed', 'onTheWay'] as const;
export type NoticeAnswer = (typeof NOTICE_ANSWERS)[number];

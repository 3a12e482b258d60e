import type { Notice } from '@asara/contract/schemas/notices';
import type { TapHandler } from './notifier';

/** The phone's side of a push service. A deployment hands one in. */
export interface PushService {
  /**
   * Makes this phone reachable under a random token that lasts for the sign-in. Gives the token
   * that the server should send to: that one, or the service's own.
   */
  register(token: string): Promise<string>;
  /** Notices that arrive while the app is open, which it shows. Gives the function that stops. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** Taps on the notifications that the service showed by itself. */
  onAction(action: TapHandler): () => void;
}

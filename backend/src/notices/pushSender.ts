import type { DeviceToken, Notice } from '@asara/contract/schemas/notices';

/** The server's side of a push service. A deployment hands one in. */
export interface PushSender {
  /**
   * `gone` says that the token is dead, and has it deleted. Whoever is reached on no phone, also
   * after a rejection or ten seconds of silence, is emailed instead.
   */
  send(device: DeviceToken, notice: Notice): Promise<'sent' | 'gone'>;
}

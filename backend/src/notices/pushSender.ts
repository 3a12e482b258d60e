export interface PushSender {
  send(deviceToken: string): Promise<void>;
}

export interface SecureStore {
  /** May reject while the phone is locked, which does not mean that the value is gone. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

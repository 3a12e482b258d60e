/** The app's own folder of documents. Names are plain file names, and end in their extension. */
export interface Files {
  has(name: string): boolean;
  /** Replaces any file of that name. Text is written as UTF-8. */
  save(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  open(name: string, mimeType: string): Promise<void>;
  /** Also resolves when the user changes their mind. */
  share(name: string, mimeType: string): Promise<void>;
  /** Deletes them all. No file may outlive the sign-in. */
  clear(): void;
}

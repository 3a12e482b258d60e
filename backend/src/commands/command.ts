import type { Store } from '../context';

export interface Command {
  name: string;
  usage: string;
  /** Gives what goes to standard output. */
  run(store: Store, args: string[]): Promise<string>;
}

import { randomInt } from 'node:crypto';
import { freePort } from '../../dev/server/freePort';

/** From below the system's own range, where an outgoing connection could take it before we listen. */
export const testPort = () => freePort(randomInt(12_000, 32_000));

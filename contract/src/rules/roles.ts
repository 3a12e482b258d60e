/** From the least to the most responsibility. */
export const ROLES = ['donor', 'member', 'official', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const HOLDERS = {
  takePart: ROLES,
  receiveCallOuts: ['member'],
  runMinyan: ['official', 'admin'],
  administer: ['admin'],
} satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof HOLDERS;

export function can(roles: readonly Role[], ability: Ability): boolean {
  return HOLDERS[ability].some((role) => roles.includes(role));
}

/** The one role that a badge shows. */
export function getHighestRole(roles: readonly Role[]): Role {
  return ROLES.reduce((leading, role) => (roles.includes(role) ? role : leading));
}

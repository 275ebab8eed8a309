export const roles = ['member', 'board', 'admin'] as const
export type Role = (typeof roles)[number]

export const memberStatuses = ['pending', 'active', 'disabled'] as const
export type MemberStatus = (typeof memberStatuses)[number]

export const accountStatuses = ['active', 'closed'] as const
export type AccountStatus = (typeof accountStatuses)[number]

export const transactionKinds = ['credit', 'debit'] as const
export type TransactionKind = (typeof transactionKinds)[number]

/** Each role can do all that the roles before it can. */
export function hasRole(role: Role, needed: Role): boolean {
  return roles.indexOf(role) >= roles.indexOf(needed)
}

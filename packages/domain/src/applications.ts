export const applicationTypes = [
  'loan',
  'withdrawal',
  'address_change',
  'nominee_change',
  'other',
] as const
export type ApplicationType = (typeof applicationTypes)[number]

/** The statuses that an administrator sets. */
export const decisions = ['under_review', 'info_requested', 'approved', 'rejected'] as const
export type Decision = (typeof decisions)[number]

export const applicationStatuses = ['submitted', ...decisions, 'withdrawn'] as const
export type ApplicationStatus = (typeof applicationStatuses)[number]

/** What a line of an application's history records. `remark` is a remark that was reworded. */
export const applicationActions = ['status', 'remark', 'reply', 'edit'] as const
export type ApplicationAction = (typeof applicationActions)[number]

export function isDecision(status: ApplicationStatus): status is Decision {
  return status !== 'submitted' && status !== 'withdrawn'
}

/** Whether the member may still edit or withdraw it. */
export function isChangeable(status: ApplicationStatus): boolean {
  return status === 'submitted' || status === 'info_requested'
}

/** A decision can be changed later, but what a member has withdrawn stays withdrawn. */
export function isDecidable(status: ApplicationStatus): boolean {
  return status !== 'withdrawn'
}

/** Whether the next move is the office's. */
export function isWaiting(status: ApplicationStatus): boolean {
  return status === 'submitted' || status === 'under_review'
}

export function needsRemark(status: ApplicationStatus): boolean {
  return status === 'rejected' || status === 'info_requested'
}

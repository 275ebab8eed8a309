import { limits, type RowError } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Refusal } from '../../platform/refusal'

/** All that is wrong with a file, gathered so that it can be put right in one go. */
export class RowProblems {
  constructor(
    readonly listed: RowError[] = [],
    public count = 0
  ) {}

  add(line: number, column: string | null, message: string): void {
    if (++this.count <= limits.listedRowErrors) this.listed.push({ line, column, message })
  }

  refuseIfAny(): void {
    if (this.count === 0) return
    const rows = this.listed.sort((left, right) => left.line - right.line)
    const cut = this.count > rows.length ? ` ${countOf(rows.length, 'is', 'are')} listed.` : ''
    const message = `The file has ${countOf(this.count, 'problem')}, so nothing was saved.${cut}`
    throw new Refusal('file_refused', message, { rows })
  }
}

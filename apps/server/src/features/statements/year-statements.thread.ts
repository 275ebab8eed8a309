import { Paper } from '../../platform/pdf/paper'
import { drawParts, type PartsTask } from '../../platform/pdf/parts'
import type { Holding } from '../figures/service'
import { drawYearPage, type YearIssue } from './year-page'

const title = 'Statements of the year'

/** Every member's first page, each numbered by itself, to print and hand out. */
export default async function renderYearStatements({
  input,
  port,
}: PartsTask<YearIssue>): Promise<Buffer> {
  const paper = new Paper(input, { title })
  let members = 0
  await drawParts<Holding[]>(port, paper.pdf, (holdings) => {
    members += holdings.length
    for (const holding of holdings) {
      drawYearPage(paper, input, holding)
      paper.end()
    }
  })
  if (members > 0) return paper.pdf.finish()
  paper.begin({ title, subtitle: '', subject: '' })
  paper.note('No member had an account in this period.')
  return paper.finish()
}

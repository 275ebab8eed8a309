import PDFDocument from 'pdfkit'

/**
 * Indian scripts join and reorder their letters, so a reader can copy a word only if the text as it
 * was typed goes with it. pdfkit draws each text between a save and a restore. The typed text is
 * marked inside those, since some readers lose its size and place otherwise.
 */
export class CopyableDocument extends PDFDocument {
  /** Set it while that text is being drawn. */
  typed: string | undefined

  override save(): this {
    super.save()
    return this.typed ? this.markContent('Span', { actual: this.typed }) : this
  }

  override restore(): this {
    if (this.typed) this.endMarkedContent()
    return super.restore()
  }
}

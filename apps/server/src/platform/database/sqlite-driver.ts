import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely'
import type { StatementResult } from './sqlite-connection'

export interface SqliteLink {
  execute(sql: string, parameters: readonly unknown[]): StatementResult | Promise<StatementResult>
  close(): void | Promise<void>
}

class LinkedConnection implements DatabaseConnection {
  constructor(readonly link: SqliteLink) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return (await this.link.execute(sql, parameters)) as QueryResult<Row>
  }

  streamQuery(): never {
    throw new Error('Read a long result in pages, by its sort key')
  }
}

/** Hands Kysely up to `size` connections, each to one user at a time. */
export class SqlitePoolDriver implements Driver {
  readonly #all: LinkedConnection[] = []
  readonly #idle: LinkedConnection[] = []
  readonly #waiting: ((connection: LinkedConnection) => void)[] = []

  constructor(
    private readonly size: number,
    private readonly connect: () => SqliteLink
  ) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<LinkedConnection> {
    const idle = this.#idle.pop()
    if (idle) return idle
    if (this.#all.length === this.size) return new Promise((hand) => this.#waiting.push(hand))
    const connection = new LinkedConnection(this.connect())
    this.#all.push(connection)
    return connection
  }

  async releaseConnection(connection: LinkedConnection): Promise<void> {
    const next = this.#waiting.shift()
    if (next) next(connection)
    else this.#idle.push(connection)
  }

  async beginTransaction({ link }: LinkedConnection): Promise<void> {
    await link.execute('begin', [])
  }

  async commitTransaction({ link }: LinkedConnection): Promise<void> {
    await link.execute('commit', [])
  }

  async rollbackTransaction({ link }: LinkedConnection): Promise<void> {
    await link.execute('rollback', [])
  }

  async destroy(): Promise<void> {
    await Promise.all(this.#all.map(async ({ link }) => link.close()))
  }
}

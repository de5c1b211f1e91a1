import pg from 'pg';
import { serialize } from 'pg-protocol';
import { KEPT_AS_TEXT, type Outcome, type Statement } from './database';

type Parser = (text: string) => unknown;

/** `command` is PostgreSQL's own word for what it did, such as `COMMIT`. */
type Completion = Outcome & { command: string };

interface Entry extends Completion {
  statement: Statement;
  values: (string | null)[];
  parsers: Parser[];
  resolve(completion: Completion): void;
  reject(error: unknown): void;
}

/** pg's types leave out its `utils`. */
const { prepareValue } = (pg as unknown as { utils: { prepareValue(value: unknown): string | null } }).utils;

/** The statements that each connection has prepared, by name, with the parsers of their columns. */
const preparedByConnection = new WeakMap<pg.Connection, Map<string, Parser[]>>();

/**
 * Prepared statements that travel in one packet and are answered in one. A query of pg's own would have each
 * described anew and answered by itself, which costs both sides more than running it does.
 * After a failure PostgreSQL skips the rest, and all of them reject.
 */
export class Batch extends pg.Query {
  private readonly entries: Entry[] = [];
  private completed = 0;
  private prepared = new Map<string, Parser[]>();

  /** `onEnd` is called once, when every statement has its outcome. */
  onEnd?: (error?: Error) => void;

  constructor() {
    super('');
  }

  get size(): number {
    return this.entries.length;
  }

  add(statement: Statement): Promise<Completion> {
    const values = statement.values.map((value) => prepareValue(value));
    return new Promise((resolve, reject) => {
      this.entries.push({ statement, values, parsers: [], rows: [], command: '', resolve, reject });
    });
  }

  override submit = (connection: pg.Connection): void => {
    this.prepared = preparedByConnection.get(connection) ?? this.prepared;
    preparedByConnection.set(connection, this.prepared);
    const messages: Buffer[] = [];
    for (const entry of this.entries) {
      const { name, text } = entry.statement;
      const parsers = this.prepared.get(name);
      if (parsers) entry.parsers = parsers;
      else {
        // It may exist without our knowing, if it failed at its first run or that run is still under way.
        messages.push(
          serialize.close({ type: 'S', name }),
          serialize.parse({ name, text }),
          serialize.describe({ type: 'S', name }),
        );
      }
      messages.push(serialize.bind({ statement: name, values: entry.values }), serialize.execute());
    }
    messages.push(serialize.sync());
    if (connection.stream.writable) connection.stream.write(Buffer.concat(messages));
  };

  // pg's client calls the methods below with the server's messages.

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.running.parsers = fields.map(({ dataTypeID }) =>
      KEPT_AS_TEXT.includes(dataTypeID) ? String : pg.types.getTypeParser(dataTypeID),
    );
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const { rows, parsers } = this.running;
    rows.push(fields.map((text, column) => (text === null ? null : parsers[column]?.(text))));
  }

  handleCommandComplete({ text }: { text: string }): void {
    const entry = this.running;
    entry.command = text;
    this.prepared.set(entry.statement.name, entry.parsers);
    this.completed++;
  }

  /** Only now has a write outside a transaction been committed. */
  handleReadyForQuery(): void {
    for (const entry of this.entries) entry.resolve(entry);
    this.onEnd?.();
  }

  handleError(error: Error): void {
    // It may have been closed and then not parsed again, as happens once a transaction has failed.
    if (this.completed < this.size) this.prepared.delete(this.running.statement.name);
    for (const entry of this.entries) entry.reject(error);
    this.onEnd?.(error);
  }

  private get running(): Entry {
    return this.entries[this.completed] as Entry;
  }
}

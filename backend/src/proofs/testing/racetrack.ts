import { type ChildProcess, spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { RouteInput, RouteName } from '@karaoke/domain/contract';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { auditDatabase } from '../../audit/audit';
import { openPostgres } from '../../db/postgres';
import { Caller, overHttp } from '../../testing/caller';
import { Chain } from '../../testing/chain';
import { createTestDatabase } from '../../testing/database';
import { endProcess, type Output, outputOf } from '../../testing/processes';

export interface Answer {
  /** `ok`, or the code of the refusal. */
  outcome: string;
  body: any;
}

/** A request that has not been sent yet. */
export type Runner = (origin: string) => Promise<Answer>;

export interface Race {
  runners: Runner[];
  /** Gets the answers in the order of `runners`. */
  judge: (answers: Answer[]) => unknown;
}

const API_PROCESS = fileURLToPath(new URL('api-process.ts', import.meta.url));
const PATIENTLY = { interval: 2, timeout: 30_000 };

/** Makes the first process wait after the nth row that it writes, while the test holds advisory lock n. */
const PAUSE_TRIGGERS = `
  create function pause() returns trigger language plpgsql as $$
  declare
    written int := coalesce(nullif(current_setting('race.written', true), ''), '0')::int + 1;
  begin
    perform set_config('race.written', written::text, true), pg_advisory_xact_lock_shared(written);
    return null;
  end $$;
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('create trigger pause after insert or update or delete on %I for each row
        when (current_setting(''application_name'') = ''first'') execute function pause()', name);
    end loop;
  end $$`;

export function runner<Name extends RouteName>(
  { token }: Caller,
  name: Name,
  input?: RouteInput<Name> & { key?: string },
): Runner {
  return async (origin) => {
    const { status, body } = await new Caller(overHttp(origin), token).attempt(name, ...([input] as any));
    return { outcome: status < 300 ? 'ok' : body.code, body };
  };
}

export const scheduledWork: Runner = async (origin) => {
  const response = await fetch(`${origin}/scheduled-work`, { method: 'POST' });
  return { outcome: response.ok ? 'ok' : 'server_error', body: await response.json() };
};

/** How often each outcome came. */
export function tally(answers: Answer[]) {
  const counts: Record<string, number> = {};
  for (const { outcome } of answers) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Two API processes on one PostgreSQL. `chain` sets the scene, from this process. */
export class Racetrack {
  readonly chain = new Chain();
  database!: pg.Client;
  private processes: { child: ChildProcess; output: Output }[] = [];
  private origins: string[] = [];

  async start(locks: 'locked' | 'unlocked' = 'locked') {
    const url = await createTestDatabase();
    this.processes = ['first', 'second'].map((name) => {
      const args = ['--import', 'tsx', API_PROCESS, `${url}?application_name=${name}`, locks];
      const child = spawn(process.execPath, args);
      return { child, output: outputOf(child) };
    });
    await this.chain.start(await openPostgres(url));
    this.database = new pg.Client(url);
    await this.database.connect();
    await this.database.query(PAUSE_TRIGGERS);
    this.origins = await Promise.all(
      this.processes.map(async ({ output }) => (await output.waitFor(/Listening at (\S+) now/))[1]!),
    );
  }

  /** Gives PostgreSQL's count of deadlocks, which the API hides by running a transaction again. */
  async stop() {
    await Promise.all([...this.processes.map(({ child }) => endProcess(child)), this.chain.stop()]);
    // A connection reports its statistics when it ends, at the latest.
    await vi.waitUntil(async () => (await this.connections('true')) === 0, PATIENTLY);
    const { rows } = await this.database.query(
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    );
    await this.database.end();
    return rows[0].deadlocks as number;
  }

  /** The errors that the processes have logged. */
  errors() {
    return this.processes.flatMap(({ output }) => output.text().match(/^\{"level".*/gm) ?? []);
  }

  /** Sends all requests together, half to each process. */
  async atOnce(runners: Runner[]) {
    await this.shareClock();
    return Promise.all(runners.map((run, index) => run(this.origins[index % 2]!)));
  }

  /**
   * Stops the first runner after this many rows written. The others then start in turn on the other process, each
   * once the one before has finished or waits for a lock. No race is left to luck.
   */
  async pausingAfter(rows: number, runners: Runner[]) {
    await this.shareClock();
    await this.database.query('select pg_advisory_lock($1)', [rows]);
    const answers: Promise<Answer>[] = [];
    let finished = 0;
    let paused = false;
    try {
      for (const run of runners) {
        answers.push(run(this.origins[Math.min(1, answers.length)]!).finally(() => finished++));
        await vi.waitUntil(
          async () => finished + (await this.connections(`wait_event_type = 'Lock'`)) >= answers.length,
          PATIENTLY,
        );
        paused ||= finished === 0;
        if (!paused) break;
      }
    } finally {
      await this.database.query('select pg_advisory_unlock($1)', [rows]);
    }
    const settled = await Promise.all(answers);
    return paused ? settled : undefined;
  }

  /** Runs a fresh race for each row that the first runner writes, stopping it there. */
  async atEveryWrite(setUp: () => Promise<Race>) {
    for (let rows = 1; ; rows++) {
      const { runners, judge } = await setUp();
      const answers = await this.pausingAfter(rows, runners);
      if (!answers) return expect(rows, 'the first runner wrote nothing').toBeGreaterThan(1);
      await judge(answers);
    }
  }

  /** The same for two runners, with each of them leading. */
  async bothWays(setUp: () => Promise<Race>) {
    await this.atEveryWrite(setUp);
    await this.atEveryWrite(async () => {
      const { runners, judge } = await setUp();
      return { runners: runners.toReversed(), judge: (answers) => judge(answers.toReversed()) };
    });
  }

  private async shareClock() {
    const put = (origin: string) => fetch(`${origin}/clock/${this.chain.now}`, { method: 'PUT' });
    await Promise.all(this.origins.map(async (origin) => (await put(origin)).text()));
  }

  private async connections(condition: string): Promise<number> {
    const { rows } = await this.database.query(`select count(*)::int from pg_stat_activity
      where datname = current_database() and application_name in ('first', 'second') and ${condition}`);
    return rows[0].count;
  }
}

/** A track for a test file. No race may end in a server error, a finding of the audit or a deadlock. */
export function useRacetrack() {
  const track = new Racetrack();
  let errorsBefore = 0;
  beforeAll(() => track.start());
  afterEach(async () => {
    const errors = track.errors().slice(errorsBefore);
    errorsBefore += errors.length;
    expect(errors).toEqual([]);
    expect(await auditDatabase(track.chain.db)).toEqual([]);
  });
  afterAll(async () => expect(await track.stop(), 'deadlocks').toBe(0));
  return track;
}

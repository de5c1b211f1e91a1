/** An API process for the race tests: the real app, with a clock that the test sets. */
import { buildApp } from '../../app';
import { Batch } from '../../db/batch';
import { openPostgres } from '../../db/postgres';
import { runScheduledWork } from '../../jobs';

/** For the control: every prepared statement is sent without its row lock. */
function dropRowLocks() {
  const { add } = Batch.prototype;
  Batch.prototype.add = function (this: Batch, statement) {
    const text = statement.text.replace(/ for no key update( of \S+)?/, '');
    return add.call(this, { ...statement, text });
  };
}

const [url, locks] = process.argv.slice(2);
if (locks === 'unlocked') dropRowLocks();

let now = 0;
const services = {
  db: await openPostgres(url!),
  now: () => now,
  mailer: { send: async () => undefined },
  publicUrl: 'http://127.0.0.1',
};
const app = await buildApp(services, { logger: { level: 'error' } });
app.put<{ Params: { now: string } }>('/clock/:now', async ({ params }) => (now = Number(params.now)));
app.post('/scheduled-work', () => runScheduledWork(services).then(() => ({})));

// Standard input closes if the test dies.
process.stdin.on('close', () => process.exit()).resume();
console.log(`Listening at ${await app.listen({ host: '127.0.0.1', port: 0 })} now`);

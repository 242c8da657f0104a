import type { PgBoss } from 'pg-boss';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Notices } from './db/notices';
import type { Services } from './services';

/** All that a running server works with. */
export interface Context extends Services {
  config: Config;
  db: Database;
  boss: PgBoss;
  notices: Notices;
}

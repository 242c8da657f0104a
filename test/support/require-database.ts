// Runs before the tests, so that a missing PostgreSQL is one line and not hundreds of failures.
import { requireDatabase } from '../../server/src/db/connect';
import { runProgram } from '../../server/src/startup/startup-error';
import { MAINTENANCE_URL } from './test-database';

runProgram(() => requireDatabase(MAINTENANCE_URL));

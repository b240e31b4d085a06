import {
  createDatabase,
  databaseUrlFor,
  dropDatabase,
  exitWithAdvice,
} from '../../dev/postgres.js';

// One message with the fix, in place of the same failure from every test.
const url = databaseUrlFor(`muniment_test_${process.pid}`);
await createDatabase(url).catch(exitWithAdvice);
await dropDatabase(url);

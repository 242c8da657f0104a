// The scenarios take turns on one cluster, as one each would cost too much time and too many connections.
// To run some of them: npx vitest run test/faults -t 'a cancel'
import './races';
import './lost-replies';
import './lost-workers';
import './cancels';
import './days';
import './model-faults';
import './database-cuts';
import './deletions';
import './late-commit';
import './disk-faults';
import './other-learners';
import './odd-values';

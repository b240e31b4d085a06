import { todayIn } from '../../../domain/dates.js';
import { firstRow } from '../../config/database.js';
import { IS_SERVING_ATTORNEY } from './memberReads.js';
import { REVIEW_FILTERS } from './reviewReads.js';

const countSteps = (condition) =>
  `(SELECT count(*) FROM workflow_steps w WHERE firm_id = $1 AND ${condition})`;

export const readOverview = ({ db }, actor) =>
  firstRow(
    db,
    `SELECT
       (SELECT count(*) FROM users u WHERE firm_id = $1 AND ${IS_SERVING_ATTORNEY}) AS attorneys,
       (SELECT count(*) FROM clients WHERE firm_id = $1) AS clients,
       (SELECT count(*) FROM entities e JOIN clients c ON c.id = e.client_id
        WHERE c.firm_id = $1 AND e.deleted_at IS NULL) AS entities,
       EXISTS (SELECT FROM users u JOIN access a ON a.user_id = u.id WHERE u.firm_id = $1)
         AS "hasAccess",
       ${countSteps(REVIEW_FILTERS.open)} AS "openSteps",
       ${countSteps(`${REVIEW_FILTERS.open} AND due_on < $2`)} AS "overdueSteps",
       ${countSteps(REVIEW_FILTERS.unacknowledged)} AS "unacknowledgedSteps"`,
    [actor.firmId, todayIn(actor.timeZone)],
  );

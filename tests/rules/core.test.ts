import { DEPARTMENT_COLLECTION } from '../../functions/src/departments/repository';
import { PROCEDURE_COLLECTION } from '../../functions/src/procedures/repository';
import { RATE_LIMIT_COLLECTION } from '../../functions/src/shared/rate-limit';
import { describeServerOnlyCollections } from '../support/rules';

describeServerOnlyCollections([
  DEPARTMENT_COLLECTION,
  PROCEDURE_COLLECTION,
  RATE_LIMIT_COLLECTION,
  'anyFutureCollection',
]);

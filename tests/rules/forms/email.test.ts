import { DELIVERY_COLLECTION } from '../../../functions/src/forms/email/deliveries';
import { FORM_COLLECTION } from '../../../functions/src/forms/repository';
import { CHUNK_COLLECTION } from '../../../functions/src/shared/chunks';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([
  DELIVERY_COLLECTION,
  FORM_COLLECTION,
  `${FORM_COLLECTION}/13750/${CHUNK_COLLECTION}`,
]);

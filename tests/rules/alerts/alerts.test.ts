import { DELIVERY_COLLECTION } from '../../../functions/src/alerts/push/deliveries';
import { REGISTRATION_COLLECTION } from '../../../functions/src/alerts/push/registrations';
import {
  ALERT_COLLECTION,
  ALERT_REVISION_COLLECTION,
} from '../../../functions/src/alerts/repository';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([
  ALERT_COLLECTION,
  ALERT_REVISION_COLLECTION,
  DELIVERY_COLLECTION,
  REGISTRATION_COLLECTION,
]);

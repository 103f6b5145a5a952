import { CONTACT_COLLECTION } from '../../../functions/src/emergency/repository';
import { OFFICE_COLLECTION } from '../../../functions/src/offices/repository';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([OFFICE_COLLECTION, CONTACT_COLLECTION]);

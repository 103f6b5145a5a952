import { SIGN_IN_COLLECTION } from '../../../functions/src/licence/sign-in-steps';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([SIGN_IN_COLLECTION]);

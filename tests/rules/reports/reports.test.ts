import { PHOTO_PART_COLLECTION } from '../../../functions/src/reports/photo-store';
import { REPORT_COLLECTION } from '../../../functions/src/reports/repository';
import { CHUNK_COLLECTION } from '../../../functions/src/shared/chunks';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([
  REPORT_COLLECTION,
  `${REPORT_COLLECTION}/resident/${PHOTO_PART_COLLECTION}/part/${CHUNK_COLLECTION}`,
]);

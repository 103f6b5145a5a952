import { onDocumentCreated } from 'firebase-functions/firestore';
import { createServerContext } from '../context';
import { REGION } from '../shared/settings';
import { DELIVERY_COLLECTION } from './push/deliveries';
import { runDelivery } from './push/fan-out';

export const deliverAlertPush = onDocumentCreated(
  {
    document: `${DELIVERY_COLLECTION}/{deliveryId}`,
    region: REGION,
    memory: '512MiB',
    timeoutSeconds: 540,
    // After an error, a crash or the timeout, the next invocation resumes at the saved cursor.
    retry: true,
    secrets: ['PUSH_GATEWAY_TOKEN'],
  },
  (event) => runDelivery(createServerContext(), event.params.deliveryId),
);

import { STORE_LABELS, STORES_PATH } from '../phoneSettings';
import { createLocalBilling } from './billing';
import { phone } from './phone';
import { showSystemSheet } from './systemSheet';

export { createDevAds } from './ads';

export function createDevBilling() {
  return createLocalBilling({
    storesUrl: STORES_PATH,
    phone,
    showSheet: ({ price }) =>
      showSystemSheet({
        title: `Local ${STORE_LABELS[phone().store]}`,
        headline: `Pay ${price} for Ad-free + unlimited groups`,
        detail: `No money moves. Approve a pending purchase or refund one at ${STORES_PATH}.`,
        answers: [
          ['paid', 'Approve'],
          ['pending', 'Leave pending'],
          ['declined', 'Decline'],
          ['cancelled', 'Cancel'],
        ],
      }),
  });
}

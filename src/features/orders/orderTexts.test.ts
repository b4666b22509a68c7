import { expect, test } from '@jest/globals';

import { zActor, zOrderStatus, zReasonCode } from '../../api/generated/zod.gen';
import { i18n, LANGUAGES } from '../../i18n';

const KEYS = [
  ...zOrderStatus.options.map(status => `status.${status}`),
  ...zReasonCode.options.map(reasonCode => `reasons.${reasonCode}`),
  ...zActor.options.map(actor => `cancelledBy.${actor}`),
];

test.each([...LANGUAGES])(
  'every status, reason and actor of the API has a text in %s',
  language => {
    expect(KEYS.filter(key => !i18n.getResource(language, 'orders', key))).toEqual([]);
  },
);

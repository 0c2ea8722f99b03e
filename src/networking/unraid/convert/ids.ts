import * as v from 'valibot';

import { requiredText } from '../../replyFields';

/** An id without its server prefix, which changes with the host name and is optional on input. */
export const localId = v.pipe(
  v.string(),
  v.transform(id => id.replace(/^[0-9a-f]{64}:/, '')),
  requiredText,
);

import * as v from 'valibot';

import { listOfValid, nullOnError } from 'src/utils/lenientSchemas';
import { sanitizeText } from 'src/utils/text';

const MAX_TEXT_LENGTH = 500;

export const requiredText = v.pipe(
  v.string(),
  v.transform(text => sanitizeText(text, MAX_TEXT_LENGTH)),
  v.nonEmpty(),
);

export const optionalText = nullOnError(requiredText);

export const optionalBoolean = nullOnError(v.boolean());

/** A size, count or percentage. */
export const requiredAmount = v.pipe(
  v.number(),
  v.check(amount => amount >= 0 && amount <= Number.MAX_SAFE_INTEGER),
);

export const optionalAmount = nullOnError(requiredAmount);

export const optionalAmountText = nullOnError(
  v.pipe(v.string(), v.decimal(), v.transform(Number), requiredAmount),
);

/** An RFC 3339 date as epoch milliseconds. */
export const requiredTime = v.pipe(
  v.string(),
  // `Date.parse` guesses at other formats, and each engine guesses differently.
  v.regex(/^\d{4}-\d\d-\d\dT/),
  // ECMAScript defines only three decimals of a second, and the agent sends up to nine.
  v.transform(text => Date.parse(text.replace(/(\.\d{3})\d+/, '$1'))),
  v.finite(),
);

export const optionalTime = nullOnError(requiredTime);

/** Drops invalid records, but fails when all are invalid, which must not read as an empty list. */
export function listOfRecords<Schema extends v.GenericSchema>(schema: Schema) {
  return v.pipe(
    v.array(v.unknown()),
    v.check(items => items.length === 0 || items.some(item => v.is(schema, item))),
    listOfValid(schema),
  );
}

/** Maps a server's enum value. Values that `mapping` lacks give `unknown`. */
export function mapEnum<Value extends string>(
  mapping: Record<string, Value>,
  serverValue: string | null,
): Value | 'unknown' {
  const isKnown = serverValue !== null && Object.hasOwn(mapping, serverValue);
  return (isKnown && mapping[serverValue]) || 'unknown';
}

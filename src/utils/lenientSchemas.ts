import * as v from 'valibot';

/** Null where the value is absent or invalid, so that one field does not invalidate its record. */
export function nullOnError<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.nullable(schema), null);
}

/** An array from which invalid items are dropped, so that one record does not invalidate it. */
export function listOfValid<Schema extends v.GenericSchema>(schema: Schema) {
  return v.pipe(
    v.array(nullOnError(schema)),
    v.transform(items => items.filter(item => item !== null) as v.InferOutput<Schema>[]),
  );
}

export function parseOrNull<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : null;
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

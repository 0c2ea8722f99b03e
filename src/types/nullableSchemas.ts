import * as v from 'valibot';

export const nullableNumber = v.nullable(v.number());
export const nullableString = v.nullable(v.string());

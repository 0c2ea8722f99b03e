import {
  type GraphQLArgument,
  type GraphQLField,
  type GraphQLInputField,
  type GraphQLNamedType,
  type GraphQLSchema,
  isEnumType,
  isInputObjectType,
  isObjectType,
  isRequiredInputField,
} from 'graphql';
import { SCHEMAS } from 'dev/nas/api/schema';

import { readServedSchema } from './reference';

const RELEASES = [
  { standInSchema: SCHEMAS['4.37'], version: '4.37.2' },
  { standInSchema: SCHEMAS['4.25'], version: '4.25.3' },
];

function formatInput({ name, type, defaultValue }: GraphQLArgument | GraphQLInputField): string {
  return `${name}: ${type}${defaultValue === undefined ? '' : ` = ${JSON.stringify(defaultValue)}`}`;
}

function formatField({ args, type }: GraphQLField<unknown, unknown>): string {
  return `(${args.map(formatInput).sort().join(', ')}): ${type}`;
}

/** Returns `[coordinate, signature]` for `type` and each of its members. */
function listSignatures(type: GraphQLNamedType): [string, string][] {
  function listWithMembers<Member extends { name: string }>(
    typeSignature: string,
    members: readonly Member[],
    formatMember: (member: Member) => string,
  ): [string, string][] {
    return [
      [type.name, typeSignature],
      ...members.map((member): [string, string] => [
        `${type.name}.${member.name}`,
        formatMember(member),
      ]),
    ];
  }

  if (isObjectType(type)) {
    return listWithMembers('type', Object.values(type.getFields()), formatField);
  }
  if (isInputObjectType(type)) {
    const fields = Object.values(type.getFields());
    const requiredNames = fields.filter(isRequiredInputField).map(field => field.name);
    return listWithMembers(`input requiring [${requiredNames.sort()}]`, fields, formatInput);
  }
  if (isEnumType(type)) {
    return listWithMembers('enum', type.getValues(), () => 'enum value');
  }
  return [[type.name, 'scalar']];
}

function getSignatures(schema: GraphQLSchema): Map<string, string> {
  return new Map(Object.values(schema.getTypeMap()).flatMap(listSignatures));
}

/** Returns a message for each part of a stand-in schema that the real one lacks or types differently. */
export function checkStandInSchema(referenceDirectory: string): string[] {
  return RELEASES.flatMap(({ standInSchema, version }) => {
    const realSignatures = getSignatures(readServedSchema(referenceDirectory, version));
    return [...getSignatures(standInSchema)]
      .filter(([coordinate, signature]) => realSignatures.get(coordinate) !== signature)
      .map(
        ([coordinate, signature]) =>
          `${coordinate} is "${signature}" in the stand-in and "${realSignatures.get(coordinate) ?? 'absent'}" in API ${version}`,
      );
  });
}

import type { TFunction } from 'i18next';
import * as yup from 'yup';

import type { StoredCredentials } from 'src/monitoring/credentials';
import type { Route } from 'src/types/cache';
import type { Server } from 'src/types/server';
import { parseAddress } from 'src/utils/address';
import { isHttpsUrl } from 'src/utils/hosts';
import { cleanToken, isValidHeaderValue } from 'src/utils/secrets';
import { sanitizeText } from 'src/utils/text';

const MAX_NAME_LENGTH = 40;
const HEADER_NAME = /^[\w-]{1,100}$/;
/** Headers that the HTTP client or Belfry itself sets. */
const RESERVED_HEADER =
  /^(host|connection|upgrade|content-.*|transfer-encoding|sec-websocket-.*|x-api-key)$/i;

/** An empty secret keeps the stored one, which the form never shows. */
export interface ServerFormValues {
  name: string;
  url: string;
  apiKey: string;
  allowSelfSigned: boolean;
  refreshSec: Server['refreshSec'];
  awayUrl: string;
  headers: { name: string; value: string }[];
  headersRoute: Route;
  linkHost: string;
  agentUrl: string;
  agentToken: string;
}

/** The server that the form edits, as it was when the form opened. */
export interface SavedServer {
  server: Server;
  credentials: StoredCredentials;
  /** The keystore failed, so `credentials` is empty. */
  hasReadError?: boolean;
}

export function cleanName(text: string): string {
  return sanitizeText(text.replace(/\s+/g, ' '), 10 * MAX_NAME_LENGTH).trim();
}

export function cleanHeaderName(text: string): string {
  return text.trim().replace(/\s*:$/, '');
}

export function getHeadersRoute(values: ServerFormValues): Route {
  return values.awayUrl.trim() ? values.headersRoute : 'home';
}

export function findStoredHeader(saved: SavedServer | null, name: string) {
  const lowerCaseName = cleanHeaderName(name).toLowerCase();
  return saved?.credentials.proxyHeaders.find(
    header => header.name.toLowerCase() === lowerCaseName,
  );
}

export function buildInitialValues(saved: SavedServer | null): ServerFormValues {
  const server = saved?.server;
  const headers = saved?.credentials.proxyHeaders ?? [];
  return {
    name: server?.name ?? '',
    url: server?.baseUrl ?? '',
    apiKey: '',
    allowSelfSigned: server?.allowSelfSigned ?? false,
    refreshSec: server?.refreshSec ?? 5,
    awayUrl: server?.away?.baseUrl ?? '',
    headers: headers.map(({ name }) => ({ name, value: '' })),
    headersRoute: headers.some(header => header.baseUrl === server?.baseUrl) ? 'home' : 'away',
    linkHost: server?.linkHost ?? '',
    agentUrl: server?.agent?.baseUrl ?? '',
    agentToken: '',
  };
}

type Validator = (text: string, context: yup.TestContext) => string | false | null;

/** A text field whose validator returns its error message, if any. */
function createTextSchema(findError: Validator) {
  return yup
    .string()
    .defined()
    .test((text, context) => {
      const message = findError(text, context);
      return message ? context.createError({ message }) : true;
    });
}

export function buildFormSchema(
  t: TFunction,
  saved: SavedServer | null,
): yup.ObjectSchema<ServerFormValues> {
  const findAddressError = (text: string) => {
    const { error } = parseAddress(text);
    return error && t(`addressErrors.${error}`);
  };
  const findOptionalAddressError = (text: string) => text.trim() !== '' && findAddressError(text);
  const findCharacterError = (text: string) =>
    !isValidHeaderValue(text) && t('serverForm.secretCharacters');

  const findNameError: Validator = text => {
    const { length } = [...cleanName(text)];
    return (length === 0 || length > MAX_NAME_LENGTH) && t('serverForm.nameLength');
  };
  const findKeyError: Validator = text =>
    cleanToken(text) || saved?.credentials.apiKey
      ? findCharacterError(cleanToken(text))
      : t('serverForm.keyRequired');
  const findLinkHostError: Validator = text => {
    const { candidates } = parseAddress(text);
    return candidates && new URL(candidates[0]).port
      ? t('serverForm.linkHostPort')
      : findOptionalAddressError(text);
  };
  const findHeaderNameError: Validator = (text, context) => {
    const values: ServerFormValues = context.from?.at(-1)?.value;
    const { candidates } = parseAddress(
      getHeadersRoute(values) === 'away' ? values.awayUrl : values.url,
    );
    if (candidates && !isHttpsUrl(candidates[0])) {
      return t('serverForm.headersNeedHttps');
    }
    const name = cleanHeaderName(text);
    return (
      (!HEADER_NAME.test(name) || RESERVED_HEADER.test(name)) && t('serverForm.headerNameInvalid')
    );
  };
  const findHeaderValueError: Validator = (text, context) =>
    text.trim() || findStoredHeader(saved, context.parent.name)
      ? findCharacterError(text.trim())
      : t('serverForm.headerValueRequired');

  return yup.object({
    name: createTextSchema(findNameError),
    url: createTextSchema(findAddressError),
    apiKey: createTextSchema(findKeyError),
    allowSelfSigned: yup.boolean().defined(),
    refreshSec: yup.mixed<Server['refreshSec']>().defined(),
    awayUrl: createTextSchema(findOptionalAddressError),
    headers: yup
      .array(
        yup.object({
          name: createTextSchema(findHeaderNameError),
          value: createTextSchema(findHeaderValueError),
        }),
      )
      .defined(),
    headersRoute: yup.mixed<Route>().defined(),
    linkHost: createTextSchema(findLinkHostError),
    agentUrl: createTextSchema(findOptionalAddressError),
    agentToken: createTextSchema(text => findCharacterError(cleanToken(text))),
  });
}

import * as v from 'valibot';

export const problemSchema = v.object({
  kind: v.picklist([
    'unreachable',
    'timeout',
    'certificate',
    'redirect',
    'bad_key',
    'forbidden',
    'api_off',
    'not_unraid',
    'too_old',
    'bad_reply',
    'too_large',
  ]),
  /** Narrows `kind` where the next step differs. */
  cause: v.optional(
    v.picklist([
      'certificate_changed',
      'tls_handshake',
      'key_missing',
      'key_unreadable',
      'api_starting',
      'gateway',
      'sign_in_page',
      'strict_ssl',
      'os_too_old',
    ]),
  ),
  /** `certificate`: SHA-256 of the certificate that was presented. */
  fingerprint: v.optional(v.string()),
  /** `redirect`: the base URL that the redirect points to. */
  location: v.optional(v.string()),
  /** `too_old`: the OS version, when the server reported one. */
  version: v.optional(v.string()),
});

/** Why a server could not be read. It never contains a secret or text from a reply body. */
export type Problem = v.InferOutput<typeof problemSchema>;

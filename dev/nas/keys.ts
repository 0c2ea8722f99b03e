// Test secrets. Only the stand-in server accepts them.

/** Role ADMIN. */
export const ADMIN_KEY = 'ad314c7e'.repeat(8);
/** Role VIEWER: reads everything, updates nothing. */
export const VIEWER_KEY = '71e3e40b'.repeat(8);
/** No role. Reads INFO and ARRAY only, so `me` is forbidden too. */
export const SCOPED_KEY = '5c09ed62'.repeat(8);
/** No role. Reads everything that Belfry uses except ARRAY. */
export const NO_ARRAY_KEY = '90a44a1f'.repeat(8);
/** Role VIEWER, plus UPDATE_ANY on DOCKER, VMS and ARRAY. */
export const BELFRY_KEY = 'be1f4d85'.repeat(8);

export const AGENT_TOKEN = 'stand-in-agent-token-6f1c9a';

/** What the https listener requires in the `proxy-headers` scenario. */
export const PROXY_HEADERS = {
  'CF-Access-Client-Id': 'stand-in-client-id.access',
  'CF-Access-Client-Secret': 'stand-in-client-secret-3b8e7d',
};

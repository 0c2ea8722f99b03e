const SCOPES = ['role:viewer', 'docker:update_any', 'vms:update_any', 'array:update_any'];

/** The server's own page for a key with just the rights that Belfry uses. */
export function buildKeyCreationUrl(baseUrl: string): string {
  // No `redirect_uri`: the page would put the key in a link that another app could claim.
  return `${baseUrl}/ApiKeyAuthorize?name=Belfry&scopes=${encodeURIComponent(SCOPES.join(','))}`;
}

export const OIDC_CLIENT_ID = 'cloche';

export interface OidcAuthorization {
    code: string;
    codeVerifier: string;
}

export interface OidcClient {
    /**
     * Opens the Cloche server's `authorizationUrl` in the system browser, adding the parameters of the authorization
     * code flow with PKCE (`state`, `redirect_uri`, `code_challenge`). Resolves to null when the user cancels.
     */
    authorize(authorizationUrl: string): Promise<OidcAuthorization | null>;
}

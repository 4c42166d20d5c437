export interface Identity {
  nationalId: string;
  fullName: string;
}

export interface SignInVisit {
  state: string;
  /** Random, and known to this server alone: the provider's PKCE verifier, where it takes one. */
  secret: string;
  callbackUrl: string;
}

/** The national sign-in service. Both calls throw when it is slow, down or answers nonsense. */
export interface AuthProvider {
  authorizationUrl(visit: SignInVisit): Promise<string>;
  /** Reads the query that the service sent the browser back with. */
  identify(query: URLSearchParams, visit: SignInVisit): Promise<Identity | 'refused'>;
}

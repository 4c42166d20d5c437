export interface Monitor {
  /** The user's id is all that may be said about the person. */
  report(error: Error, context: { source: 'server' | 'app'; userId: string | null }): void;
}

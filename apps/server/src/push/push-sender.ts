export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface PushSender {
  /** `unregistered` is final for that token. A failure that is worth another try is thrown. */
  send(push: Push): Promise<'sent' | 'unregistered'>;
}

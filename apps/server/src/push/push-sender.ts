export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** `unregistered` is final for that token. Any other failure is thrown. */
export interface PushSender {
  send(push: Push): Promise<{ ticket: string } | 'unregistered'>;
  /** What Apple or Google made of a push. It can take them half an hour to say. */
  receipt(ticket: string): Promise<'no_complaint' | 'unregistered'>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** `refused` is final for that mail. A failure that is worth another try is thrown. */
  send(mail: Mail): Promise<'sent' | 'refused'>;
}

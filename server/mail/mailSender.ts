export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Delivers a message to an email address or, in an SMS implementation, to a phone number. */
export interface MailSender {
  sendMessage(message: MailMessage): Promise<void>;
}

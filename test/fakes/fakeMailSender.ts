/** Captures mail and SMS messages instead of delivering them. */
export function createFakeMailSender() {
  const messages = [];
  return {
    messages,
    async sendMessage(message) {
      messages.push(message);
    },
    getLatestCode(recipient) {
      return messages.findLast(({ to }) => to === recipient)?.text.match(/\d{6}/)[0];
    },
  };
}

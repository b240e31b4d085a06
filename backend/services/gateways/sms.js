// Leaves time to send the mail instead before the app gives up.
const TIMEOUT_MS = 5000;

/** The SMS interface: `send({to, text})` posts that JSON to the firm's own gateway. */
export const createSmsGateway = ({ smsUrl, smsToken }) => ({
  send: async ({ to, text }) => {
    const { ok, status, body } = await fetch(smsUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(smsToken && { Authorization: `Bearer ${smsToken}` }),
      },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await body?.cancel();
    if (!ok) throw Object.assign(new Error('The SMS gateway refused a message'), { code: status });
  },
});

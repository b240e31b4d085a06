import { setTimeout as sleep } from 'node:timers/promises';

// Stands in for a firm's desktop system. It knows Muniment only through the /desktop API.

const encode = (body) => {
  if (!body?.file)
    return { body: JSON.stringify(body), type: { 'Content-Type': 'application/json' } };
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  return { body: form };
};

/** Returns `call(method, path, body)`. A body with a `file` goes as a form. */
export const connectDesktop = (url, apiKey) => async (method, path, input) => {
  const { body, type } = encode(input);
  const headers = { Authorization: `Bearer ${apiKey}`, ...type };
  const response = await fetch(`${url}/desktop${path}`, { method, headers, body });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${method} /desktop${path}: ${reply.message}`);
  return reply;
};

/** Acknowledges every decision that comes back, until the function that it returns is called. */
export const acknowledgeDecisions = (call, { everyMs = 1000, log = () => {} } = {}) => {
  const stopping = new AbortController();
  let lastProblem;

  const collect = async () => {
    for (const step of (await call('GET', '/decisions')).items) {
      await call('POST', `/steps/${encodeURIComponent(step.ref)}/acknowledge`);
      log(`took back “${step.documentTitle}”: ${step.decision}`);
    }
  };

  const report = ({ message }) => {
    if (message !== lastProblem) log(message);
    lastProblem = message;
  };

  const running = (async () => {
    while (!stopping.signal.aborted) {
      await collect().catch(report);
      await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
    }
  })();

  return () => {
    stopping.abort();
    return running;
  };
};

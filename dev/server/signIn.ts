import type { VerifyResponse } from '../../mobile/src/api/generated/schema';
import { pollUntilDefined } from './pollUntilDefined';

export interface StackUrls {
  apiUrl: string;
  inboxUrl: string;
}

interface InboxMessage {
  id: string;
  subject: string;
  to: { address: string }[];
}

/**
 * Waits for a message to `email` and returns the code of the newest one. It deletes the address's
 * messages, so the next call waits for the next code.
 */
export async function readSignInCode(inboxUrl: string, email: string): Promise<string> {
  const recipient = email.trim().toLowerCase();
  return pollUntilDefined(`a sign-in code for ${recipient}`, async () => {
    const inbox = (await (await fetch(`${inboxUrl}/email`)).json()) as InboxMessage[];
    const messages = inbox.filter(({ to }) => to.some(({ address }) => address === recipient));
    for (const { id } of messages) await fetch(`${inboxUrl}/email/${id}`, { method: 'DELETE' });
    return messages.at(-1)?.subject.match(/\d{6}/)?.[0];
  });
}

/** Signs in through the API and the inbox. The server allows an address 5 sign-ins an hour. */
export async function signIn(urls: StackUrls, email: string): Promise<VerifyResponse> {
  await postJson(`${urls.apiUrl}/auth/email/request`, { email });
  const code = await readSignInCode(urls.inboxUrl, email);
  const response = await postJson(`${urls.apiUrl}/auth/email/verify`, { email, code });
  return (await response.json()) as VerifyResponse;
}

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
  return response;
}

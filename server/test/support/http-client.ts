interface HttpResponse<Body> {
  status: number;
  body: Body;
}

export interface HttpClient {
  sendRequest: <Body>(method: string, path: string, body?: unknown) => Promise<HttpResponse<Body>>;
  /** Returns the body of a request that must succeed. */
  requestJson: <Body>(method: string, path: string, body?: unknown) => Promise<Body>;
}

/** A JSON client for a server in another process. */
export function createHttpClient(serverUrl: string, token?: string): HttpClient {
  async function sendRequest<Body>(method: string, path: string, body?: unknown): Promise<HttpResponse<Body>> {
    const headers = new Headers();
    if (token !== undefined) headers.set("authorization", `Bearer ${token}`);
    if (body !== undefined) headers.set("content-type", "application/json");

    const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: (response.status === 204 ? null : await response.json()) as Body };
  }

  async function requestJson<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await sendRequest<Body>(method, path, body);
    if (response.status < 400) return response.body;
    throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
  }

  return { sendRequest, requestJson };
}

/** Returns the code that arrives in the inbox at `inboxUrl`. */
export async function requestSignInCode(client: HttpClient, inboxUrl: string, email: string): Promise<string> {
  await client.requestJson("POST", "/auth/code/request", { email });
  const messagePath = `/messages/latest?to=${encodeURIComponent(email)}`;
  const { code } = await createHttpClient(inboxUrl).requestJson<{ code: string }>("GET", messagePath);
  return code;
}

/** Returns the account's token. */
export async function signInByEmail(client: HttpClient, inboxUrl: string, email: string): Promise<string> {
  const code = await requestSignInCode(client, inboxUrl, email);
  const { token } = await client.requestJson<{ token: string }>("POST", "/auth/code/verify", { email, code });
  return token;
}

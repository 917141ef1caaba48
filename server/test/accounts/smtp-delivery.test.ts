import { afterAll, expect, it } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { generateEmail } from "../support/test-users.ts";

const inbox = await startSmtpInbox();
const { app, verifyCode, startInstance, destroyApp } = await createAccountFixture({ mailer: inbox.mailer });
afterAll(inbox.close);
afterAll(destroyApp);

function fetchLatestMessage(email: string) {
  return fetch(`${inbox.httpUrl}/messages/latest?to=${encodeURIComponent(email)}`);
}

async function requestMessage(body: { email: string; language?: string }) {
  await app.inject({ method: "POST", url: "/auth/code/request", body });
  return (await fetchLatestMessage(body.email)).json();
}

it.each(["ana+tour@example.com", "josé@example.com", "o'neil&co@example.com"])(
  "signs %s in with the code that arrives over SMTP",
  async (email) => {
    const { code } = await requestMessage({ email });

    const response = await verifyCode({ email, code });

    expect(response.json().user.email).toBe(email);
  },
);

it.each([
  ["en", /^\d{6} is your Waytale sign-in code$/],
  ["fr", /^\d{6} is your Waytale sign-in code$/],
  ["zh", /^\d{6} 是你的 Waytale 登录验证码$/],
  ["zh-Hans-CN", /^\d{6} 是你的 Waytale 登录验证码$/],
])("selects the message for language %s", async (language, expectedSubject) => {
  const message = await requestMessage({ email: generateEmail(), language });

  expect(message.subject).toMatch(expectedSubject);
});

it("reports mail_unavailable when the SMTP server is down", async () => {
  const closedInbox = await startSmtpInbox();
  const instance = await startInstance({ mailer: closedInbox.mailer });
  await closedInbox.close();

  const response = await instance.inject({
    method: "POST",
    url: "/auth/code/request",
    body: { email: generateEmail() },
  });

  expect(response.statusCode).toBe(503);
  expect(response.json().code).toBe("mail_unavailable");
});

it("answers 404 from the inbox for an address without a message", async () => {
  const response = await fetchLatestMessage(generateEmail());

  expect(response.status).toBe(404);
});

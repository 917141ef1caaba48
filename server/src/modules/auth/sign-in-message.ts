import type { MailMessage } from "./mailer.ts";

interface SignInMessageOptions {
  email: string;
  language: string;
  code: string;
  lifetimeMin: number;
}

export function buildSignInMessage({ email, language, code, lifetimeMin }: SignInMessageOptions): MailMessage {
  if (language === "zh") {
    return {
      to: email,
      subject: `${code} 是你的 Waytale 登录验证码`,
      text: [
        "请在 Waytale 中输入以下验证码完成登录：",
        code,
        `验证码 ${lifetimeMin} 分钟内有效，仅可使用一次，请勿告诉他人。`,
        "如果这不是你本人的操作，请忽略这封邮件。",
      ].join("\n\n"),
    };
  }

  return {
    to: email,
    subject: `${code} is your Waytale sign-in code`,
    text: [
      "Enter this code in Waytale to sign in:",
      code,
      `It works once, for the next ${lifetimeMin} minutes. Please don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join("\n\n"),
  };
}

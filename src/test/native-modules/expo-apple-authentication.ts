import { createElement } from "react";

export const AppleAuthenticationScope = { FULL_NAME: 0, EMAIL: 1 };
export const AppleAuthenticationButtonType = { SIGN_IN: 0, CONTINUE: 1, SIGN_UP: 2 };
export const AppleAuthenticationButtonStyle = { WHITE: 0, WHITE_OUTLINE: 1, BLACK: 2 };

export const signInAsync = jest.fn(async ({ nonce }: { nonce: string }) => ({
  identityToken: `identity-token:${nonce}`,
  authorizationCode: "authorization-code",
}));

export const AppleAuthenticationButton = (props: object) =>
  createElement("AppleAuthenticationButton", { ...props, testID: "AppleAuthenticationButton" });

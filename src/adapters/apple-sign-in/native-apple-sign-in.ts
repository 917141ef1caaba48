import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import type { AppleSignInAdapter } from "./apple-sign-in-adapter";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

const requestCredential: AppleSignInAdapter["requestCredential"] = async (nonce) => {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Apple's credential must have an identityToken and an authorizationCode");
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
};

export const nativeAppleSignIn: AppleSignInAdapter | null = Platform.OS === "ios" ? { requestCredential } : null;

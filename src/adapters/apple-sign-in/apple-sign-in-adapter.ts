export interface AppleSignInAdapter {
  /** Shows Apple's sign-in sheet. Resolves to null when the user cancels. */
  requestCredential: (nonce: string) => Promise<{ identityToken: string; authorizationCode: string } | null>;
}

export interface AppleButtonProps {
  isDark: boolean;
  onPress: () => void;
}

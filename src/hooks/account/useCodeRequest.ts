import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../app/useServices";

export interface SentCode {
  email: string;
  expiresInSec: number;
  resendAtMs: number;
}

export function useCodeRequest(callbacks: {
  onSuccess: (sentCode: SentCode) => void;
  onError?: (error: Error) => void;
}): UseMutationResult<SentCode, Error, string> {
  const { adapters, auth } = useServices();

  async function requestCode(email: string): Promise<SentCode> {
    const { expiresInSec, resendAfterSec } = await auth.requestCode(email);
    return { email, expiresInSec, resendAtMs: adapters.clock.getNowMs() + resendAfterSec * 1000 };
  }

  return useMutation({ mutationFn: requestCode, ...callbacks });
}

export type Session =
  /** `userId` is null until the guest's first purchase. */
  | { status: "guest"; userId: string | null }
  /** An `expired` account keeps its local rows, but needs a new sign-in to reach the server. */
  | { status: "signed-in" | "expired"; userId: string; email: string | null; isAppleAccount: boolean };

export const ANONYMOUS_SESSION: Session = { status: "guest", userId: null };

export const GUEST_OWNER_ID = "guest";

export function getOwnerId(session: Session): string {
  return session.status === "guest" ? GUEST_OWNER_ID : session.userId;
}

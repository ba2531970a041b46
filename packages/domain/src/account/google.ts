export interface GoogleIdentity {
  subject: string;
  email: string | null;
  isEmailVerified: boolean;
  /** The `hd` claim: the Google Workspace domain of the account. */
  hostedDomain: string | null;
}

/**
 * The email, if Google hosts its mailbox. Google verifies any other address once only, so it may
 * have changed owner since.
 */
export function getAuthoritativeEmail(identity: GoogleIdentity): string | null {
  const { email, isEmailVerified, hostedDomain } = identity;
  if (!email || !isEmailVerified) return null;
  return hostedDomain || email.endsWith('@gmail.com') ? email : null;
}

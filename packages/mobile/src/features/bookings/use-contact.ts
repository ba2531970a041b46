import { useState } from 'react';
import { useAccount } from '@/api/account';
import { useLatestContact } from './booking-queries';
import type { Contact } from './contact-fields';

/** What the player typed, or else the details of their last booking, or else their profile name. */
export function useContact(): [Contact, (contact: Contact) => void] {
  const account = useAccount();
  const { data } = useLatestContact();
  const [typedContact, setTypedContact] = useState<Contact | null>(null);
  // An expired session leaves its data in the cache of an open screen.
  const latestContact = account && data;
  const contact = typedContact ?? {
    contactName: latestContact?.contactName ?? account?.name ?? '',
    contactPhone: latestContact?.contactPhone ?? '',
  };
  return [contact, setTypedContact];
}

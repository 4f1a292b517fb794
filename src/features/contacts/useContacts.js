import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { buildContactIndex } from './contactIndex';

/** Reads `{ access, contacts }` from the phone, asking for permission on first use. */
export function useContacts() {
  const adapter = useAdapters().contacts;

  async function readContacts() {
    const access = await adapter.requestAccess();
    const deviceContacts = access === 'denied' ? [] : await adapter.listContacts();
    return { access, contacts: buildContactIndex(deviceContacts) };
  }

  return useQuery({
    queryKey: ['contacts'],
    queryFn: readContacts,
    networkMode: 'always',
    // Always stale, so that a return from Settings reads the new permission.
    staleTime: 0,
    // Comparing thousands of rows would cost more than rendering the visible ones again.
    structuralSharing: false,
  });
}

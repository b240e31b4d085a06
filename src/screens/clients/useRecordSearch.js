import { useMemo } from 'react';
import { haystackOf, holdsTerms, termsOf } from '../../../domain/search/terms.js';
import { matcherFor } from '../../../domain/text.js';
import { useCachedSnapshots } from '../../hooks/useCachedSnapshots.js';
import { useSearch } from '../../hooks/documents/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { memoize } from '../../store/memoize.js';
import { cachedHitFinder } from '../../store/records/cachedHits.js';

const haystackOfClient = memoize((client) => haystackOf(client.name));

/** Searches everything. The device has the whole list of clients, so those narrow at once. */
export const useRecordSearch = (query, clients) => {
  const today = useToday();
  const structures = useCachedSnapshots('structure');
  const books = useCachedSnapshots('minuteBook');
  const findCached = useMemo(
    () => cachedHitFinder(structures, books, today),
    [structures, books, today],
  );

  const matchingClients = useMemo(() => {
    const hasWords = holdsTerms(termsOf(query));
    const hasLetters = matcherFor(query);
    return clients.filter(
      (client) => hasWords(haystackOfClient(client)) || hasLetters(client.name),
    );
  }, [clients, query]);

  return useSearch('/search', query, findCached, { client: matchingClients });
};

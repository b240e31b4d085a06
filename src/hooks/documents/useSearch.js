import { useEffect, useMemo, useRef, useState } from 'react';
import { groupBy } from '../../../domain/lists.js';
import { FIRST_HITS, FURTHER_HITS, groupOf, SEARCH_GROUPS } from '../../../domain/search/groups.js';
import { termsOf } from '../../../domain/search/terms.js';
import { useDevice, useDeviceState } from '../useDevice.js';

const TYPING_PAUSE_MS = 200;

/** The server's `reply`, `{items, more}` or `{error}`. The last one stays until the next arrives. */
const useServerSearch = (address) => {
  const { session } = useDevice();
  const [reply, setReply] = useState({});
  const [attempt, setAttempt] = useState(0);
  const lastCall = useRef(null);
  if (!address && reply.address) setReply({});

  useEffect(() => {
    if (!address) return undefined;
    let isWanted = true;
    // One at a time, so that typing on through a slow search does not pile work on the server.
    const ask = async (previous) => {
      await previous;
      if (!isWanted) return;
      const { body, error } = await session.call({ path: address }).catch((error) => ({ error }));
      if (isWanted) setReply({ ...body, error, address, attempt });
    };
    const timer = setTimeout(() => (lastCall.current = ask(lastCall.current)), TYPING_PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [session, address, attempt]);

  const fetchMore = async (group) => {
    const { body } = await session.call({ path: `${reply.address}&after=${reply.more[group]}` });
    setReply((known) => {
      if (known.address !== reply.address || known.error) return known;
      const more = { ...known.more, [group]: body.more[group] };
      return { ...known, items: [...known.items, ...body.items], more };
    });
  };

  const isSearching = Boolean(address) && (reply.address !== address || reply.attempt !== attempt);
  return { reply, isSearching, fetchMore, retry: () => setAttempt(attempt + 1) };
};

/**
 * Searches `path` as the user types, for SearchResults to show. `findCached(terms)`, a memoized
 * function, gives the hits until the server answers and when it cannot. `ownGroups` holds, by
 * group, the hits of any list that the device has whole.
 */
export const useSearch = (path, query, findCached, ownGroups = {}) => {
  const online = useDeviceState((state) => state.online);
  const terms = useMemo(() => termsOf(query), [query]);
  const address = online && terms.length > 0 && `${path}?${new URLSearchParams({ q: query })}`;
  const { reply, fetchMore, ...progress } = useServerSearch(address);
  const [expanded, setExpanded] = useState({});
  const limits = expanded.query === query ? expanded.limits : {};

  const found = useMemo(
    () => groupBy(reply.items ?? (terms.length > 0 ? findCached(terms) : []), groupOf),
    [reply.items, findCached, terms],
  );

  const groups = SEARCH_GROUPS.map((name) => {
    const hits = ownGroups[name] ?? found.get(name) ?? [];
    const limit = limits[name] ?? FIRST_HITS;
    const serverHasMore = !ownGroups[name] && Boolean(reply.more?.[name]);
    const showMore = async () => {
      if (serverHasMore) await fetchMore(name);
      setExpanded({ query, limits: { ...limits, [name]: limit + FURTHER_HITS } });
    };
    const hasMore = serverHasMore || hits.length > limit;
    return { name, hits: hits.slice(0, limit), showMore: hasMore && showMore };
  }).filter(({ hits }) => hits.length > 0);

  return { groups, online, error: reply.error, ...progress };
};

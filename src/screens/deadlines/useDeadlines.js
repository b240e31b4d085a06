import { useMemo } from 'react';
import { deadlinesAmong } from '../../../domain/records/deadlines.js';
import { filingStatus } from '../../../domain/records/filings.js';
import { useCachedSnapshots } from '../../hooks/useCachedSnapshots.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { useToday } from '../../hooks/useToday.js';
import { filingsAcross } from '../../store/records/deadlineSnapshots.js';

/** The `overdue` filings and those soon `due`, as the device knows them `today`. */
export const useDeadlines = () => {
  const today = useToday();
  const listed = useCachedSnapshot('deadlines');
  const books = useCachedSnapshots('minuteBook');

  return useMemo(() => {
    const filings = listed ? deadlinesAmong(filingsAcross(listed, books), today) : [];
    const thatAre = (status) => filings.filter((filing) => filingStatus(filing, today) === status);
    return { today, overdue: thatAre('overdue'), due: thatAre('due') };
  }, [listed, books, today]);
};

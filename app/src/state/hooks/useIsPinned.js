import { useRecoilValue } from 'recoil';

import { recentSearchesState } from '@/state/atoms';
import { findPinned } from '@/state/searches/searchList';

const useIsPinned = (search) => Boolean(findPinned(useRecoilValue(recentSearchesState), search));

export default useIsPinned;

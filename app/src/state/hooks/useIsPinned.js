import { useRecoilValue } from 'recoil';

import { recentSearchesState } from '../atoms';
import { findPinned } from '../utilities/recentList';

const useIsPinned = (search) => Boolean(findPinned(useRecoilValue(recentSearchesState), search));

export default useIsPinned;

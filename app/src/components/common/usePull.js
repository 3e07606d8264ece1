import { useState } from 'react';

/** The props for pulling a list down. Its spinner stays until `refresh` has finished. */
const usePull = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return refresh && { refreshing, onRefresh };
};

export default usePull;

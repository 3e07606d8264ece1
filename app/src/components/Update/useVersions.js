import { isVersionBelow } from '@local-bus-timetable/rules';
import Constants from 'expo-constants';
import { useRecoilValue } from 'recoil';

import { configState } from '@/state/atoms';

/** The installed version against what the server last said. */
const useVersions = () => {
  const installed = Constants.expoConfig.version;
  const { minVersion = installed, latestVersion = installed } = useRecoilValue(configState) ?? {};
  return {
    installed,
    latest: latestVersion,
    isRequired: isVersionBelow(installed, minVersion),
    isAvailable: isVersionBelow(installed, latestVersion),
  };
};

export default useVersions;

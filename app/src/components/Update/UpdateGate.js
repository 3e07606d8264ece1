import { ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import Screen from '@/components/common/Screen';
import { isConfigLiveState, isOnlineState, unsavedFormsState } from '@/state/atoms';

import UpdateRequired from './UpdateRequired';
import useVersions from './useVersions';

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });

/**
 * Takes the screens' place in an app that is below the minimum version. Offline nobody can update,
 * so saved buses stay readable, and a half-filled form can be finished first.
 */
const UpdateGate = ({ children }) => {
  const { isRequired } = useVersions();
  const isLive = useRecoilValue(isConfigLiveState);
  const isOnline = useRecoilValue(isOnlineState);
  const unsavedForms = useRecoilValue(unsavedFormsState);
  if (!isRequired || !isLive || !isOnline || unsavedForms > 0) return children;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.middle}>
        <UpdateRequired />
      </ScrollView>
    </Screen>
  );
};

export default UpdateGate;

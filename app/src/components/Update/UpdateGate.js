import { ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import UpdateRequired from './UpdateRequired';
import useVersions from './useVersions';
import { isConfigLiveState, isOnlineState, unsavedFormsState } from '../../state/atoms';
import FullScreenModal from '../common/FullScreenModal';
import Screen from '../common/Screen';

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });

const stay = () => {};

/**
 * Covers an app that is below the minimum version. Offline nobody can update, so saved buses stay
 * readable, and a half-filled form is let finish first.
 */
const UpdateGate = () => {
  const { isRequired } = useVersions();
  const isLive = useRecoilValue(isConfigLiveState);
  const isOnline = useRecoilValue(isOnlineState);
  const unsavedForms = useRecoilValue(unsavedFormsState);
  if (!isRequired || !isLive || !isOnline || unsavedForms > 0) return null;
  return (
    <FullScreenModal label="Update required" onBack={stay}>
      <Screen>
        <ScrollView contentContainerStyle={styles.middle}>
          <UpdateRequired />
        </ScrollView>
      </Screen>
    </FullScreenModal>
  );
};

export default UpdateGate;

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { t } from '../../../data/translate';
import { configState } from '../../../state/atoms';
import NoticesButton from '../../Notices/NoticesButton';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import MenuDialog from '../../common/MenuDialog';
import TopBar from '../../common/TopBar';

const styles = StyleSheet.create({ logo: { paddingLeft: 14, paddingRight: 8 } });

const HomeBar = () => {
  const navigation = useNavigation();
  const isModerator = useRecoilValue(configState)?.isModerator;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const link = (title, icon, screen) => ({
    title,
    icon,
    onPress: () => navigation.navigate(screen),
  });

  return (
    <>
      <TopBar
        title={t('about.appName')}
        left={
          <View style={styles.logo}>
            <Icon name="bus" color="primary" />
          </View>
        }
        right={
          <>
            <NoticesButton />
            <IconButton icon="menu" label="Menu" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      {isMenuOpen && (
        <MenuDialog
          title="Menu"
          dismissLabel="Close"
          onDismiss={() => setIsMenuOpen(false)}
          options={[
            link('Add a route', 'plus', 'RouteForm'),
            link('My contributions', 'playlistEdit', 'Contributions'),
            isModerator && link('Moderator queue', 'shieldCheckOutline', 'ModeratorQueue'),
            link('About', 'informationOutline', 'About'),
          ]}
        />
      )}
    </>
  );
};

export default HomeBar;

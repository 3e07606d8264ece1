import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import LanguageButton from './LanguageButton';
import { t } from '../../../data/translate';
import { configState } from '../../../state/atoms';
import NoticesButton from '../../Notices/NoticesButton';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import MenuDialog from '../../common/MenuDialog';
import TopBar from '../../common/TopBar';

const styles = StyleSheet.create({ logo: { paddingLeft: 12, paddingRight: 2 } });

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
            <LanguageButton />
            <NoticesButton />
            <IconButton icon="menu" label={t('home.menu')} onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      {isMenuOpen && (
        <MenuDialog
          title={t('home.menu')}
          dismissLabel={t('home.close')}
          onDismiss={() => setIsMenuOpen(false)}
          options={[
            link(t('home.addRoute'), 'plus', 'RouteForm'),
            link(t('home.contributions'), 'playlistEdit', 'Contributions'),
            isModerator && link(t('home.moderation'), 'shieldCheckOutline', 'ModeratorQueue'),
            link(t('about.title'), 'informationOutline', 'About'),
          ]}
        />
      )}
    </>
  );
};

export default HomeBar;

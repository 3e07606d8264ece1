import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import NoticesButton from '@/components/Notices/NoticesButton';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import MenuDialog from '@/components/common/MenuDialog';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { configState } from '@/state/atoms';

import LanguageButton from './LanguageButton';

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

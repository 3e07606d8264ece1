import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue, useSetRecoilState } from 'recoil';

import IconButton from '@/components/common/IconButton';
import MenuDialog from '@/components/common/MenuDialog';
import TopBar from '@/components/common/TopBar';
import { LANGUAGES, t } from '@/data/translate';
import { configState, languageState } from '@/state/atoms';
import useLanguage from '@/state/hooks/useLanguage';
import { unreadNoticeState } from '@/state/selectors';

const CODES = Object.keys(LANGUAGES);

const styles = StyleSheet.create({ margin: { width: 10 } });

const LanguageButton = () => {
  const next = CODES[(CODES.indexOf(useLanguage()) + 1) % CODES.length];
  const choose = useSetRecoilState(languageState);
  return (
    <IconButton
      icon="translate"
      label={t('home.language', { language: LANGUAGES[next].name })}
      onPress={() => choose(next)}
    />
  );
};

const NoticesButton = () => {
  const navigation = useNavigation();
  const unread = useRecoilValue(unreadNoticeState);
  return (
    <IconButton
      icon={unread ? 'bellBadge' : 'bellOutline'}
      color={unread && 'primary'}
      label={unread ? t('notices.titleUnread') : t('notices.title')}
      onPress={() => navigation.navigate('Notices')}
    />
  );
};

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
        left={<View style={styles.margin} />}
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
          dismissLabel={t('common.close')}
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

import { StyleSheet } from 'react-native';

import useVersions from '@/components/Update/useVersions';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import TopBar from '@/components/common/TopBar';
import FormScroller from '@/components/form/FormScroller';
import { t } from '@/data/translate';

import FeedbackForm from './components/FeedbackForm';
import InstallId from './components/InstallId';
import PageLinks from './components/PageLinks';

const styles = StyleSheet.create({ paragraphs: { gap: 10 } });

const Paragraphs = ({ texts }) => (
  <Card padded style={styles.paragraphs}>
    {texts.map((text) => (
      <Text key={text} variant="small">
        {text}
      </Text>
    ))}
  </Card>
);

const About = () => {
  const { installed } = useVersions();
  return (
    <Screen bar={<TopBar title={t('about.title')} subtitle={t('about.version', { installed })} />}>
      <FormScroller>
        <Paragraphs texts={[t('about.independence'), t('about.timings')]} />
        <SectionTitle>{t('about.feedbackTitle')}</SectionTitle>
        <FeedbackForm />
        <SectionTitle>{t('about.dataTitle')}</SectionTitle>
        {/* PRIVACY_POLICY.md says the same at length. */}
        <Paragraphs texts={t('about.data', { returnObjects: true })} />
        <PageLinks />
        <SectionTitle>{t('about.idTitle')}</SectionTitle>
        <InstallId />
        <SectionTitle>{t('about.creditsTitle')}</SectionTitle>
        <Paragraphs texts={t('about.credits', { returnObjects: true })} />
      </FormScroller>
    </Screen>
  );
};

export default About;

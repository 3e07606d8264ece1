import { StyleSheet } from 'react-native';

import FeedbackForm from './components/FeedbackForm';
import InstallId from './components/InstallId';
import {
  APP_NAME,
  CREDITS,
  DATA_POLICY,
  INDEPENDENCE,
  TIMING_WARNING,
} from '../../data/statements';
import useVersions from '../Update/useVersions';
import Card from '../common/Card';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import Text from '../common/Text';
import TopBar from '../common/TopBar';
import FormScroller from '../form/FormScroller';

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
    <Screen bar={<TopBar title="About" subtitle={`${APP_NAME}, version ${installed}`} />}>
      <FormScroller>
        <Paragraphs texts={[INDEPENDENCE, TIMING_WARNING]} />
        <SectionTitle>Tell us what to improve</SectionTitle>
        <FeedbackForm />
        <SectionTitle>Your data</SectionTitle>
        <Paragraphs texts={DATA_POLICY} />
        <SectionTitle>Your install ID</SectionTitle>
        <InstallId />
        <SectionTitle>Credits</SectionTitle>
        <Paragraphs texts={CREDITS} />
      </FormScroller>
    </Screen>
  );
};

export default About;

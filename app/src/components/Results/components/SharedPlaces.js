import { StyleSheet } from 'react-native';

import Text from '@/components/common/Text';
import { viaLabel } from '@/data/departureWords';
import { t } from '@/data/translate';
import { dotted, placeName } from '@/data/words';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({ line: { marginHorizontal: GUTTER + 8, marginBottom: 6 } });

/** The title has said where a stop is that is named for its city, or that was searched for. */
const isNews = (stop, searched) => stop && stop.name !== searched.name;

/** Says once what every row would otherwise repeat. */
const SharedPlaces = ({ boardAt, alightAt, via, answer: { from, to } }) => {
  const facts = dotted(
    isNews(boardAt, from) && t('departure.from', { stand: placeName(boardAt) }),
    viaLabel(via),
    isNews(alightAt, to) && t('results.toStop', { stop: placeName(alightAt) })
  );
  if (!facts) return null;
  return (
    <Text variant="small" tone="muted" style={styles.line}>
      {t('results.shared', { facts })}
    </Text>
  );
};

export default SharedPlaces;

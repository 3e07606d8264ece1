import { StyleSheet } from 'react-native';

import { count, withCommas } from '../../../data/words';
import AnnouncedText from '../../common/AnnouncedText';
import Button from '../../common/Button';
import Row from '../../common/Row';

const NAMES_SHOWN = 3;

const styles = StyleSheet.create({
  line: { marginLeft: 20, marginRight: 12, marginTop: -6 },
  words: { flexGrow: 1, flexBasis: 160 },
});

/** Names what the typed text was taken to mean, since the match may be a loose one. */
const describeTargets = (targets = []) => {
  const cities = targets.filter(({ kind }) => kind === 'city');
  const stopsElsewhere = targets.filter(({ city }) => !cities.some(({ name }) => name === city));
  const names = [...cities, ...stopsElsewhere].map(({ name }) => name);
  if (names.length === 0) return '';
  return ` to ${names.length > NAMES_SHOWN ? count(names.length, 'place') : names.join(', ')}`;
};

const FilterSummary = ({ filters: { shownLegs, goingToTargets, isFiltered, clear }, total }) => (
  <Row spread style={styles.line}>
    <AnnouncedText
      isSilent={!isFiltered}
      variant="small"
      style={styles.words}
      text={`${withCommas(shownLegs.length)} of ${count(total, 'bus')}${describeTargets(goingToTargets)}`}
    />
    <Button onPress={clear}>Clear filters</Button>
  </Row>
);

export default FilterSummary;

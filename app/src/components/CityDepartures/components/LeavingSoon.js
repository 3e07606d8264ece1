import { isUpcoming, leavingSoon } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import SoonTile from './SoonTile';
import { GUTTER } from '../../../styles/theme';
import Button from '../../common/Button';
import SectionTitle from '../../common/SectionTitle';

const TILES = 5;

const styles = StyleSheet.create({
  strip: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 10 },
});

const LeavingSoon = ({ legs, isWhole, onShowAll, ...props }) => {
  const departures = leavingSoon(legs, props.now, TILES);
  const isDayOver = !isUpcoming(departures[0], props.now);
  const laterTitle = isWhole ? 'No more buses today' : 'Next saved buses';
  // Keyed by position, so that a keystroke in the filter redraws tiles and makes none.
  const tiles = departures.map((departure, index) => (
    <SoonTile key={index} departure={departure} {...props} />
  ));

  return (
    <>
      <SectionTitle action={<Button onPress={onShowAll}>See all by time</Button>}>
        {isDayOver ? laterTitle : 'Leaving soon'}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}>
        {tiles}
      </ScrollView>
    </>
  );
};

export default memo(LeavingSoon);

import { minuteOfDay } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { hourName, partOfDay } from '../../data/timeWords';
import { t } from '../../data/translate';
import themedStyles from '../../styles/themedStyles';
import { Chip } from '../common/Chips';
import Dialog from '../common/Dialog';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** From 4 AM, when the first buses start. */
const HOURS = Array.from({ length: 24 }, (_, index) => minuteOfDay((index + 4) * 60));
const PART_STARTS = HOURS.filter((minute) => partOfDay(minute) !== partOfDay(minute - 1));

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginHorizontal: 6, marginBottom: 10 },
  choice: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  chosen: { backgroundColor: colors.amber },
}));

const Choice = ({ isChosen, children, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isChosen}
      style={[styles.choice, isChosen && styles.chosen]}
      {...props}>
      <Text variant="strong" tone={isChosen ? 'onAmber' : 'plain'}>
        {children}
      </Text>
    </Touchable>
  );
};

const HourDialog = ({ after, noHour, onChoose, onDismiss }) => {
  const styles = useStyles();
  const choice = (minute, words, isChosen) => (
    <Choice key={words} isChosen={isChosen} onPress={() => onChoose(minute)}>
      {words}
    </Choice>
  );
  return (
    <Dialog title={t('departure.hour.question')} onDismiss={onDismiss}>
      <View style={styles.grid}>{choice(undefined, noHour, after === undefined)}</View>
      <View style={styles.grid}>
        {PART_STARTS.map((minute) => choice(minute, t(`departure.partOfDay.${partOfDay(minute)}`)))}
      </View>
      <View style={styles.grid}>
        {HOURS.map((minute) => choice(minute, hourName(minute), minute === after))}
      </View>
    </Dialog>
  );
};

/** Chooses the hour from which buses are listed. */
const TimeChip = ({ time: { today, day, after, chooseAfter } }) => {
  const [isOpen, setIsOpen] = useState(false);
  const noHour = day === today ? t('departure.hour.now') : t('departure.hour.allDay');
  const hour = after !== undefined && hourName(after);
  const choose = (minute) => {
    setIsOpen(false);
    chooseAfter(minute);
  };
  return (
    <>
      <Chip
        opensMenu
        isSelected={Boolean(hour)}
        label={t('departure.hour.label', { time: hour || noHour })}
        onPress={() => setIsOpen(true)}>
        {hour || t('departure.hour.chip')}
      </Chip>
      {isOpen && (
        <HourDialog
          after={after}
          noHour={noHour}
          onChoose={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default TimeChip;

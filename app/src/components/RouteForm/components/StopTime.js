import { doubtAbout, hasTime, parseTime } from '@local-bus-timetable/rules';

import Button from '@/components/common/Button';
import SwitchRow from '@/components/common/SwitchRow';
import Text from '@/components/common/Text';
import FieldError from '@/components/form/FieldError';
import { clockTime, duration } from '@/data/timeWords';
import { t } from '@/data/translate';

import TimeField from './TimeField';

const describeLikely = ({ time, dayOffset }) =>
  t(dayOffset > 0 ? 'form.likelyNextDay' : 'form.likely', { time: clockTime(parseTime(time)) });

/** A stop's time, with the ways to put it right. `before` is the last stop that has one. */
const StopTime = ({ number, stop, before, errors, onTime, onMidnight, onUntimed, onMoveLater }) => {
  const { goesBack, longGap, likely } = (before && hasTime(stop) && doubtAbout(stop, before)) || {};
  const takeLikely = () => {
    onTime(likely.time);
    onMidnight(likely.dayOffset === 1);
  };
  return (
    <>
      {!stop.isUntimed && (
        <TimeField
          label={t('form.timeAt', { number })}
          value={stop.time}
          startAt={before?.time}
          isWrong={Boolean(errors?.time)}
          onChange={onTime}
        />
      )}
      <FieldError message={(errors?.time ?? errors?.dayOffset)?.message} />
      {longGap && (
        <Text variant="strong" tone="caution">
          {t('form.gap.note', { duration: duration(longGap) })}
        </Text>
      )}
      {likely && (
        <Button outlined onPress={takeLikely}>
          {describeLikely(likely)}
        </Button>
      )}
      {onMoveLater && !goesBack && (
        <Button outlined onPress={onMoveLater}>
          {t('form.moveLater')}
        </Button>
      )}
      {!stop.isUntimed && (goesBack || stop.dayOffset > 0) && (
        <SwitchRow
          title={t('form.afterMidnight')}
          label={t('form.afterMidnightAt', { number })}
          isOn={stop.dayOffset > 0}
          onChange={onMidnight}
        />
      )}
      {(number > 1 || stop.isUntimed) && (
        <SwitchRow
          title={t('form.untimed')}
          label={t('form.untimedAt', { number })}
          isOn={stop.isUntimed}
          onChange={onUntimed}
        />
      )}
    </>
  );
};

export default StopTime;

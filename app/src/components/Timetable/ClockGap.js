import { dayOf } from '@local-bus-timetable/rules';
import { useRecoilValue } from 'recoil';

import Note from '@/components/common/Note';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { calendarDay, clockTime, duration } from '@/data/timeWords';
import { t } from '@/data/translate';
import { sentence } from '@/data/words';
import { switchClock } from '@/state/actions/clock';
import { clockGapState, nowState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const describeBoth = (phoneNow, serverNow) => {
  const describe = (minute) =>
    dayOf(phoneNow) === dayOf(serverNow)
      ? clockTime(minute)
      : `${calendarDay(dayOf(minute))} ${clockTime(minute)}`;
  return t('departure.clock.disagree', { phone: describe(phoneNow), server: describe(serverNow) });
};

/** Says that the phone's clock and the server's disagree. If either may be wrong, it offers the other. */
const ClockGap = () => {
  const now = useRecoilValue(nowState);
  const gap = useRecoilValue(clockGapState);
  const onSwitch = useAction(switchClock);
  if (!gap) return null;

  const { serverAhead, isInDoubt, usesServer } = gap;
  if (!isInDoubt) {
    const words = t(serverAhead < 0 ? 'departure.clock.fast' : 'departure.clock.slow', {
      duration: duration(Math.abs(serverAhead)),
    });
    return <Note icon="clockAlertOutline">{words}</Note>;
  }

  const phoneNow = usesServer ? now - serverAhead : now;
  const both = describeBoth(phoneNow, phoneNow + serverAhead);
  const offer = usesServer ? t('departure.clock.usePhone') : t('departure.clock.useServer');
  return (
    <Touchable label={sentence(both, offer)} onPress={() => onSwitch()}>
      <Note icon="clockAlertOutline">
        {`${both} · `}
        <Text variant="strong" tone="accent">
          {offer}
        </Text>
      </Note>
    </Touchable>
  );
};

export default ClockGap;

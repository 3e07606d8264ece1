import { doubtAbout } from '@local-bus-timetable/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { timedBefore } from '@/components/RouteForm/formValues';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import { duration } from '@/data/timeWords';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';

import Doubles from './Doubles';

/** The first stretch of over twelve hours, in words. */
const describeLongGap = (stops) => {
  for (const [index, stop] of stops.entries()) {
    const before = timedBefore(stops, index);
    const minutes = before && doubtAbout(stop, before)?.longGap;
    if (minutes) {
      const [from, to] = [before.place, stop.place].map(placeLabel);
      return t('form.gap.question', { duration: duration(minutes), from, to });
    }
  }
  return undefined;
};

/**
 * Asks in turn about whatever may be a mistake, and gives `onAnswered` the doubles that she agrees
 * with. The questions share one dialog, since iOS may not show a modal that replaces another.
 */
const Questions = ({ stops, doubles: { found, isLooking }, votes, onAnswered, onCancel }) => {
  const [answered, setAnswered] = useState([]);
  const longGap = describeLongGap(stops);
  const questions = [longGap && 'gap', found.length > 0 && 'double', votes > 0 && 'votes'];
  const question = questions.find((each) => each && !answered.includes(each));
  const goOn = () => setAnswered([...answered, question]);

  const isWaiting = isLooking && answered.length === 0;
  const finish = useEffectEvent(onAnswered);
  useEffect(() => {
    if (!question && !isWaiting) finish([]);
  }, [question, isWaiting]);
  if (!question || isWaiting) return null;

  const isDouble = question === 'double';
  const count = isDouble ? found.length : votes;
  return (
    <Dialog
      title={question === 'gap' ? longGap : t(`form.${question}.question`, { count })}
      text={!isDouble && t(`form.${question}.advice`)}
      dismissLabel={t('common.keepEditing')}
      action={
        !isDouble && (
          <Button key={question} filled onPress={goOn}>
            {t(`form.${question}.confirm`)}
          </Button>
        )
      }
      onDismiss={onCancel}>
      {isDouble && <Doubles doubles={found} onSame={() => onAnswered(found)} onDifferent={goOn} />}
    </Dialog>
  );
};

export default Questions;

import { doubtAbout } from '@local-bus-timetable/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { timedBefore } from '@/components/RouteForm/formValues';
import useDoubles from '@/components/RouteForm/useDoubles';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import { duration } from '@/data/timeWords';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';

import DoubleDialog from './DoubleDialog';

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

const Confirm = ({ confirmLabel, onConfirm, ...props }) => (
  <Dialog
    dismissLabel={t('common.keepEditing')}
    action={
      <Button filled onPress={onConfirm}>
        {confirmLabel}
      </Button>
    }
    {...props}
  />
);

const InTurn = ({ body, votes, doubles, onAnswered, onCancel, onLeaveFor }) => {
  const [answered, setAnswered] = useState([]);
  const longGap = describeLongGap(body.stops);
  const [question] = [
    longGap && 'gap',
    doubles.first ? 'double' : doubles.isLooking && 'looking',
    votes > 0 && 'votes',
  ].filter((each) => each && !answered.includes(each));
  const goOn = () => setAnswered([...answered, question]);

  const finish = useEffectEvent(onAnswered);
  useEffect(() => {
    if (!question) finish();
  }, [question]);

  if (question === 'gap') {
    return (
      <Confirm
        title={longGap}
        text={t('form.gap.advice')}
        confirmLabel={t('form.gap.confirm')}
        onConfirm={goOn}
        onDismiss={onCancel}
      />
    );
  }
  if (question === 'votes') {
    return (
      <Confirm
        title={t('form.votes.question', { count: votes })}
        text={t('form.votes.why')}
        confirmLabel={t('form.votes.confirm')}
        onConfirm={goOn}
        onDismiss={onCancel}
      />
    );
  }
  return (
    question === 'double' && (
      <DoubleDialog
        departure={doubles.first}
        placesById={doubles.placesById}
        onAddAnyway={goOn}
        onChosen={(routeId) => {
          onCancel();
          onLeaveFor(routeId);
        }}
        onDismiss={onCancel}
      />
    )
  );
};

/** Once there is a valid `body`, asks about whatever in it may be a mistake, one thing at a time. */
const Questions = ({ control, body, edited, isChanged, ...on }) => {
  const doubles = useDoubles(control, body, !edited);
  const votes = edited?.status === 'pending' && isChanged ? edited.upVotes + edited.downVotes : 0;
  return body && <InTurn body={body} votes={votes} doubles={doubles} {...on} />;
};

export default Questions;

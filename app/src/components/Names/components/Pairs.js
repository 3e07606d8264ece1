import { useState } from 'react';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import LoadFailed from '@/components/common/LoadFailed';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import FieldError from '@/components/form/FieldError';
import { stateName, t } from '@/data/translate';
import { dotted } from '@/data/words';
import { changeName, loadPairs, partTowns, previewNameChange } from '@/state/actions/names';
import useAction from '@/state/hooks/useAction';
import useRefresh from '@/state/hooks/useRefresh';

import PlanDialog from './PlanDialog';
import fullName from './fullName';

const SHOWN_AT_A_TIME = 20;

const describeTown = ({ name, buses }) => `${name} (${t('bus.count', { count: buses })})`;

const Pair = ({ town, spelling, onDone }) => {
  const [preview, merge, part] = [
    useAction(previewNameChange),
    useAction(changeName),
    useAction(partTowns),
  ];
  const [{ plan, problem, isParting }, setStep] = useState({});
  const finish = async (request) => {
    const outcome = await request;
    if (outcome.problem) setStep({ problem: outcome.problem });
    else onDone();
  };

  return (
    <Card padded testID="pair">
      <Text variant="title">{dotted(describeTown(town), describeTown(spelling))}</Text>
      <Text variant="small" tone="muted">
        {stateName(town.state)}
      </Text>
      <FieldError message={problem} />
      <ButtonRow>
        <Button onPress={() => setStep({ isParting: true })}>{t('names.pairs.different')}</Button>
        <Button onPress={async () => setStep(await preview({ from: spelling, to: town }))}>
          {t('names.pairs.same')}
        </Button>
      </ButtonRow>
      {plan && (
        <PlanDialog
          plan={plan}
          onConfirm={() => finish(merge(plan))}
          onDismiss={() => setStep({})}
        />
      )}
      {isParting && (
        <ConfirmDialog
          title={t('names.pairs.question', { town: town.name, spelling: spelling.name })}
          confirmLabel={t('names.pairs.part')}
          onConfirm={() => finish(part({ town, spelling }))}
          onDismiss={() => setStep({})}
        />
      )}
    </Card>
  );
};

/** The spellings that count as one town, busiest first, to merge or to part. */
const Pairs = () => {
  const { reply: pairs, error, refresh } = useRefresh(loadPairs);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (!pairs)
    return (
      error && <LoadFailed title={t('names.pairs.title')} text={error.message} onRetry={refresh} />
    );

  return (
    <>
      {pairs.length > 0 && <SectionTitle>{t('names.pairs.title')}</SectionTitle>}
      {pairs.slice(0, shown).map((pair) => (
        <Pair key={fullName(pair.spelling)} {...pair} onDone={refresh} />
      ))}
      {pairs.length > shown && (
        <Button onPress={() => setShown(shown + SHOWN_AT_A_TIME)}>{t('names.pairs.more')}</Button>
      )}
    </>
  );
};

export default Pairs;

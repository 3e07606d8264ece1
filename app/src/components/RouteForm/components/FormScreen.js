import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import PostingRulesLine from '@/components/PostingRules/PostingRulesLine';
import useDoubles from '@/components/RouteForm/useDoubles';
import ClockNotes from '@/components/Timetable/ClockNotes';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Note from '@/components/common/Note';
import Row from '@/components/common/Row';
import Screen from '@/components/common/Screen';
import Text from '@/components/common/Text';
import TopBar from '@/components/common/TopBar';
import FieldError from '@/components/form/FieldError';
import FormScroller from '@/components/form/FormScroller';
import LeaveGuard from '@/components/form/LeaveGuard';
import { t } from '@/data/translate';
import useRoutesLeft from '@/state/hooks/useRoutesLeft';
import { GUTTER } from '@/styles/theme';

import Questions from './Questions';

const FEW_ROUTES = 3;

const styles = StyleSheet.create({ foot: { marginHorizontal: GUTTER, marginTop: 6, gap: 8 } });

const RoutesLeft = () => {
  const count = useRoutesLeft();
  return (
    count <= FEW_ROUTES && (
      <Note caution={count === 0} icon="informationOutline">
        {count === 0 ? t('form.noneLeft') : t('form.routesLeft', { count })}
      </Note>
    )
  );
};

/**
 * What both forms share: the draft, Save and its questions. A valid form gives one body or several.
 * `onSave(bodies, doubles)` gets apart those that she says are listed already, and resolves to the
 * `next` screen or a `problem`, with `isStored` if the outbox has the input all the same.
 */
const FormScreen = ({ form, draft, original, onSave, children, ...props }) => {
  const { subtitle, saveLabel, summary, votes, checksGaps } = props;
  const navigation = useNavigation();
  const { isDirty } = useFormState(form);
  const isEdit = draft.purpose === 'edit';
  const [isResumed, setIsResumed] = useState(Boolean(draft.values));

  const keepDraft = useEffectEvent((entered) => draft.keep(entered));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (change) => change.name && keepDraft(change.values),
      }),
    [form]
  );

  // These are set from when they are valid until their questions are answered.
  const [bodies, setBodies] = useState(null);
  const doubles = useDoubles(form.control, bodies, { isWanted: !isEdit, original });
  const [{ isSaving, problem, next }, setOutcome] = useState({});
  useEffect(() => {
    if (next) navigation.popTo(...next);
  }, [next, navigation]);

  const save = async (listed) => {
    setBodies(null);
    setOutcome({ isSaving: true });
    const others = bodies.filter((body) => !listed.some((double) => double.body === body));
    const outcome = await onSave(others, listed);
    if (outcome.next || outcome.isStored) {
      form.reset(form.getValues(), { keepIsSubmitted: true });
      setIsResumed(false);
      draft.drop();
    }
    setOutcome(outcome);
  };

  const isBusy = isSaving || Boolean(bodies ?? next);
  return (
    <Screen
      bar={<TopBar title={t(`form.title.${draft.purpose}`)} subtitle={subtitle} />}
      progress={isSaving || doubles.isLooking}>
      <FormScroller>
        {!original && <RoutesLeft />}
        <ClockNotes />
        {isResumed && draft.startAgain && (
          <Card padded>
            <Row spread>
              <Text>{t('form.resumed')}</Text>
              <Button onPress={draft.startAgain}>{t('form.startAgain')}</Button>
            </Row>
          </Card>
        )}
        {children}
        <View style={styles.foot}>
          <PostingRulesLine />
          <FieldError message={summary ?? problem} />
          <Button
            filled
            disabled={isBusy}
            onPress={form.handleSubmit((valid) => setBodies([valid].flat()))}>
            {saveLabel}
          </Button>
        </View>
      </FormScroller>
      {/* A draft that she came back to stays one, to be discarded from her contributions. */}
      <LeaveGuard
        title={t(isEdit ? 'form.discardChanges' : 'form.discardRoute')}
        isUnsaved={isDirty && !isResumed && !next}
        onDiscard={draft.drop}
      />
      {bodies && (
        <Questions
          stops={checksGaps ? bodies[0].stops : []}
          doubles={doubles}
          votes={votes}
          onAnswered={save}
          onCancel={() => setBodies(null)}
        />
      )}
    </Screen>
  );
};

export default FormScreen;

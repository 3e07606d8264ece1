import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, routeBodySchema } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import PostingRulesLine from '@/components/PostingRules/PostingRulesLine';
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
import TextField from '@/components/form/TextField';
import { t } from '@/data/translate';
import { saveRoute } from '@/state/actions/contributions';
import useAction from '@/state/hooks/useAction';
import { GUTTER } from '@/styles/theme';

import DaysField from './DaysField';
import NewDeparture from './NewDeparture';
import Questions from './Questions';
import RoutesLeft from './RoutesLeft';
import StopList from './StopList';

const styles = StyleSheet.create({ foot: { marginHorizontal: GUTTER, marginTop: 6, gap: 8 } });

/** Says beside Save what stopped it, since the field itself may be far up the page. */
const summarise = ({ operatorName, daysOfService, stops }) => {
  const wrongStops = Array.isArray(stops) ? stops : [];
  const fields = [
    operatorName && t('form.check.name'),
    daysOfService && t('form.check.days'),
    ...wrongStops.map((error, index) => error && t('form.check.stop', { number: index + 1 })),
  ].filter(Boolean);
  return fields.length > 0 ? t('form.check.these', { fields: fields.join(', ') }) : undefined;
};

/**
 * `original` is the route that is being edited or replaced. With `stopsAt`, which gives the stops
 * for a time of departure, the form starts by asking only for that.
 */
const Form = ({ purpose, values, draft, original, stopsAt }) => {
  const navigation = useNavigation();
  const isEdit = purpose === 'edit';
  const [id] = useState(() => (isEdit ? original.id : randomUUID()));
  const form = useForm({ resolver: zodResolver(routeBodySchema), defaultValues: values });
  const { errors, isDirty } = form.formState;
  const [isShort, setIsShort] = useState(Boolean(stopsAt) && !draft.values);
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

  // The body is set from when it is valid until its questions are answered.
  const [body, setBody] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState();
  const [nextRouteId, setNextRouteId] = useState(null);
  useEffect(() => {
    if (nextRouteId) navigation.popTo('RouteDetail', { id: nextRouteId });
  }, [nextRouteId, navigation]);

  const leaveFor = (routeId) => {
    draft.drop();
    setNextRouteId(routeId);
  };
  const saveAction = useAction(saveRoute);
  const save = async () => {
    setBody(null);
    setIsSaving(true);
    const payload = purpose === 'copy' ? { ...body, replaces: original.id } : body;
    const { isStored, problem: reason } = await saveAction(isEdit ? 'edit' : 'add', id, payload);
    setIsSaving(false);
    setProblem(reason && isStored ? t('form.alsoKept', { reason }) : reason);
    if (!reason) leaveFor(id);
    else if (isStored) {
      form.reset(form.getValues(), { keepIsSubmitted: true });
      setIsResumed(false);
      draft.drop();
    }
  };

  const isChanged = isDirty || isResumed;
  return (
    <Screen bar={<TopBar title={t(`form.title.${purpose}`)} />} progress={isSaving}>
      <FormScroller>
        {isEdit && original.status === 'verified' && (
          <Note caution icon="informationOutline">
            {t('problems.route.verified')}
          </Note>
        )}
        {!isEdit && <RoutesLeft />}
        <ClockNotes />
        {isResumed && (
          <Card padded>
            <Row spread>
              <Text>{t('form.resumed')}</Text>
              <Button onPress={draft.startAgain}>{t('form.startAgain')}</Button>
            </Row>
          </Card>
        )}
        {isShort ? (
          <NewDeparture form={form} stopsAt={stopsAt} onChangeMore={() => setIsShort(false)} />
        ) : (
          <>
            <Card padded>
              <TextField
                control={form.control}
                name="operatorName"
                label={t('form.operator')}
                limit={LIMITS.operatorName}
                autoCapitalize="words"
              />
              <DaysField control={form.control} />
            </Card>
            <StopList form={form} />
          </>
        )}
        <View style={styles.foot}>
          <PostingRulesLine />
          <FieldError message={(!isShort && summarise(errors)) || problem} />
          <Button filled disabled={isSaving || Boolean(body)} onPress={form.handleSubmit(setBody)}>
            {t('form.save')}
          </Button>
        </View>
      </FormScroller>
      <LeaveGuard
        title={t(isEdit ? 'form.discardChanges' : 'form.discardRoute')}
        isUnsaved={isChanged && !nextRouteId}
        onDiscard={draft.drop}
      />
      <Questions
        control={form.control}
        body={body && { ...body, id: original?.id ?? id }}
        edited={isEdit ? original : undefined}
        isChanged={isChanged}
        onAnswered={save}
        onCancel={() => setBody(null)}
        onLeaveFor={leaveFor}
      />
    </Screen>
  );
};

export default Form;

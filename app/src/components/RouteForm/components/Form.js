import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, routeBodySchema } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DaysField from './DaysField';
import StopList from './StopList';
import { count } from '../../../data/words';
import { saveRoute } from '../../../state/actions/contributions';
import useAction from '../../../state/hooks/useAction';
import { GUTTER } from '../../../styles/theme';
import IndiaTimeNote from '../../Timetable/IndiaTimeNote';
import Button from '../../common/Button';
import Card from '../../common/Card';
import ConfirmDialog from '../../common/ConfirmDialog';
import Note from '../../common/Note';
import Screen from '../../common/Screen';
import TopBar from '../../common/TopBar';
import FieldError from '../../form/FieldError';
import FormScroller from '../../form/FormScroller';
import LeaveGuard from '../../form/LeaveGuard';
import TextField from '../../form/TextField';

const styles = StyleSheet.create({ foot: { marginHorizontal: GUTTER, marginTop: 6, gap: 8 } });

/** Says beside Save what stopped it, since the field itself may be far up the page. */
const summarise = ({ operatorName, daysOfService, stops }) => {
  const wrongStops = Array.isArray(stops) ? stops : [];
  const fields = [
    operatorName && 'the name',
    daysOfService && 'the days',
    ...wrongStops.map((error, index) => error && `stop ${index + 1}`),
  ].filter(Boolean);
  return fields.length > 0 ? `Not saved yet. Check ${fields.join(', ')}.` : undefined;
};

/** `edited` is the route that is being changed, if this is not a new one. */
const Form = ({ title, values, edited, advice }) => {
  const navigation = useNavigation();
  const [id] = useState(() => edited?.id ?? randomUUID());
  const form = useForm({ resolver: zodResolver(routeBodySchema), defaultValues: values });
  const { errors, isDirty, isSubmitting } = form.formState;
  const save = useAction(saveRoute);
  const [problem, setProblem] = useState();
  const [isWarning, setIsWarning] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.popTo('RouteDetail', { id });
  }, [isSaved, navigation, id]);

  const submit = form.handleSubmit(async (body) => {
    const { isStored, problem: reason } = await save(edited ? 'edit' : 'add', id, body);
    setProblem(reason && isStored ? `${reason} It is also kept in My contributions.` : reason);
    setIsSaved(!reason);
    if (reason && isStored) form.reset(form.getValues(), { keepIsSubmitted: true });
  });
  const votes = edited?.status === 'pending' && isDirty ? edited.upVotes + edited.downVotes : 0;
  const warn = form.handleSubmit(() => setIsWarning(true));

  return (
    <Screen bar={<TopBar title={title} />} progress={isSubmitting}>
      <FormScroller>
        {advice && (
          <Note caution icon="informationOutline">
            {advice}
          </Note>
        )}
        <IndiaTimeNote />
        <Card padded>
          <TextField
            control={form.control}
            name="operatorName"
            label="Operator or bus name (optional)"
            limit={LIMITS.operatorName}
            autoCapitalize="words"
          />
          <DaysField control={form.control} />
        </Card>
        <StopList form={form} />
        <View style={styles.foot}>
          <FieldError message={summarise(errors) ?? problem} />
          <Button filled disabled={isSubmitting} onPress={votes > 0 ? warn : submit}>
            Save route
          </Button>
        </View>
      </FormScroller>
      <LeaveGuard
        title={edited ? 'Discard your changes?' : 'Discard this route?'}
        isUnsaved={isDirty && !isSaved}
      />
      {isWarning && (
        <ConfirmDialog
          title={`Clear ${count(votes, 'vote')}?`}
          text="Riders voted on the route as it was, so a change starts its score again from zero."
          confirmLabel="Save and clear"
          onConfirm={submit}
          onDismiss={() => setIsWarning(false)}
        />
      )}
    </Screen>
  );
};

export default Form;

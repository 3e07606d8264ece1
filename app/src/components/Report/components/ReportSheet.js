import { LIMITS, parseTime, readRightTime } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import PostingRulesLine from '@/components/PostingRules/PostingRulesLine';
import useReportForm from '@/components/Report/useReportForm';
import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import RadioGroup from '@/components/common/RadioGroup';
import Text from '@/components/common/Text';
import DiscardDialog from '@/components/form/DiscardDialog';
import FieldError from '@/components/form/FieldError';
import LeaveGuard from '@/components/form/LeaveGuard';
import TextField from '@/components/form/TextField';
import { reasonLabels, subjectText } from '@/data/contributionWords';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';
import { useSavedRoute } from '@/state/hooks/useRouteDetail';

import Sheet from './Sheet';
import SheetInput from './SheetInput';

const styles = StyleSheet.create({ underToast: { height: 80 }, hint: { marginBottom: 4 } });

const Hint = (props) => <Text variant="small" tone="muted" style={styles.hint} {...props} />;

const RightTime = ({ control, route, places }) => {
  const [typed, placeId] = useWatch({ control, name: ['time', 'placeId'] });
  const place = places?.find(({ id }) => id === placeId);
  const { time } = readRightTime(typed, route, placeId);
  return (
    <>
      <TextField
        control={control}
        name="time"
        label={place ? t('report.timeAt', { place: placeLabel(place) }) : t('report.time')}
        autoCorrect={false}
        Input={SheetInput}
      />
      {time && (
        <Hint aria-live="polite">{t('report.readAs', { time: clockTime(parseTime(time)) })}</Hint>
      )}
    </>
  );
};

const Reason = ({ control, subject, placeId, saved }) => {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <Text variant="small" tone="muted">
        {subjectText(subject)}
      </Text>
      <RadioGroup
        label={t('report.reason')}
        labels={reasonLabels()}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'wrong_time' && placeId ? (
        <RightTime control={control} {...saved} />
      ) : (
        <Hint>{t('report.otherCovers')}</Hint>
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

/** It also edits feedback that was refused, which has no route and no reason to choose. */
const ReportSheet = ({ report, onClose }) => {
  const { routeId, subject } = report;
  const saved = useSavedRoute(routeId);
  const placeId = report.placeId ?? saved?.route.stops[0].placeId;
  const time = report.time && clockTime(parseTime(report.time));
  const form = useReportForm({ ...report, placeId, time }, saved?.route, onClose);
  const { control, submit, discard, isRefused, isUnsaved, canSend, problem } = form;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const close = () => (isUnsaved ? setIsDiscarding(true) : onClose());
  const title = routeId ? t('report.title') : t('report.feedback');

  return (
    <Sheet label={title} canSwipeAway={!isUnsaved} showsEnd={Boolean(problem)} onClose={close}>
      <Text role="heading" aria-level={2} variant="time">
        {title}
      </Text>
      {routeId && <Reason control={control} subject={subject} placeId={placeId} saved={saved} />}
      <TextField
        control={control}
        name="note"
        label={routeId ? t('report.note') : t('report.yourFeedback')}
        limit={LIMITS.note}
        multiline
        Input={SheetInput}
      />
      <FieldError message={problem} />
      <PostingRulesLine />
      <ButtonRow>
        <Button onPress={close}>{t('common.cancel')}</Button>
        {isRefused && <Button onPress={onClose}>{t('report.keep')}</Button>}
        <Button filled disabled={!canSend} onPress={submit}>
          {routeId ? t('report.send') : t('report.sendFeedback')}
        </Button>
      </ButtonRow>
      {problem && <View style={styles.underToast} />}
      <LeaveGuard title={t('report.discard')} isUnsaved={isUnsaved} onDiscard={discard} />
      {isDiscarding && (
        <DiscardDialog
          title={t('report.discard')}
          onConfirm={() => {
            discard();
            onClose();
          }}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
};

export default ReportSheet;

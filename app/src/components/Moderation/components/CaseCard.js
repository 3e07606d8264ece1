import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { reportTitle } from '../../../data/contributionWords';
import { judgeReport, judgeRoute } from '../../../state/actions/moderation';
import useAction from '../../../state/hooks/useAction';
import ReportWords from '../../Contributions/components/ReportWords';
import RouteRow from '../../Contributions/components/RouteRow';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import Card from '../../common/Card';
import ConfirmDialog from '../../common/ConfirmDialog';

const SETTLE_MS = 400;

const HIDDEN_BY = { votes: 'by votes', reports: 'by reports', moderator: 'by a moderator' };

/** A route with its open reports, or one piece of feedback, and what a moderator can do. */
const CaseCard = ({ route, places, reports, onChange }) => {
  const navigation = useNavigation();
  const onRoute = useAction(judgeRoute);
  const onReport = useAction(judgeReport);
  const [isBusy, setIsBusy] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);

  const decide = async (judge, { id }, verdict) => {
    setIsBusy(true);
    await judge(id, verdict);
    // The next report would otherwise slide under the second tap of a double tap.
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    await onChange();
    setIsBusy(false);
  };
  const button = (words, onPress) => (
    <Button disabled={isBusy} onPress={onPress}>
      {words}
    </Button>
  );

  return (
    <>
      {route && (
        <Card isLast={reports.length === 0}>
          <RouteRow route={route} places={places} remark={HIDDEN_BY[route.hiddenBy]} />
          <ButtonRow>
            {button('Add a corrected copy', () =>
              navigation.navigate('RouteForm', { copy: route.id })
            )}
            {route.hiddenBy && button('Restore', () => setIsRestoring(true))}
            {route.hiddenBy !== 'moderator' &&
              button(route.hiddenBy ? 'Keep hidden' : 'Hide', () => decide(onRoute, route, 'hide'))}
          </ButtonRow>
        </Card>
      )}
      {reports.map((report, index) => (
        <Card
          key={report.id}
          testID="report"
          isFirst={!route}
          isLast={index === reports.length - 1}>
          <ReportWords
            title={reportTitle(report)}
            createdAt={report.createdAt}
            note={report.note}
          />
          <ButtonRow>
            {button('Dismiss', () => decide(onReport, report, 'dismiss'))}
            {button('Mark resolved', () => decide(onReport, report, 'resolve'))}
          </ButtonRow>
        </Card>
      ))}
      {isRestoring && (
        <ConfirmDialog
          title="Restore this route?"
          text="It returns as unverified, with no votes. Its open reports are dismissed."
          confirmLabel="Restore route"
          onConfirm={() => decide(onRoute, route, 'restore')}
          onDismiss={() => setIsRestoring(false)}
        />
      )}
    </>
  );
};

export default CaseCard;

import { StyleSheet, View } from 'react-native';

import ReportRow from '@/components/Contributions/ReportRow';
import RouteRow from '@/components/Contributions/RouteRow';
import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { reportTitle } from '@/data/contributionWords';
import { t } from '@/data/translate';
import { block, closeReport } from '@/state/actions/moderation';
import { refreshRoute } from '@/state/actions/routes';
import useAction from '@/state/hooks/useAction';
import { GUTTER } from '@/styles/theme';

import AskingButton from './AskingButton';
import RouteDecisions from './RouteDecisions';
import useDecision from './useDecision';

const styles = StyleSheet.create({ behind: { paddingHorizontal: GUTTER } });

const InstallsBehind = ({ installs, hidIt, otherRoutesHidden }) =>
  installs > 0 && (
    <View style={styles.behind}>
      <Text variant="small">
        {hidIt
          ? t('moderation.hidIt', { count: installs })
          : t('moderation.against', { count: installs })}{' '}
        {t('moderation.hidOthers', { count: otherRoutesHidden })}
      </Text>
    </View>
  );

/** A route with its open reports, or one piece of feedback, and what a moderator can do. */
const CaseCard = ({ route, places, reports, onChange }) => {
  const refreshSaved = useAction(refreshRoute);
  const { isBusy, decide } = useDecision(() => {
    // The moderator's own searches follow at once.
    if (route) refreshSaved(route.id).catch(() => {});
    return onChange();
  });

  return (
    <>
      {route && (
        <Card isLast={reports.length === 0}>
          <RouteRow
            route={route}
            places={places}
            remark={route.hiddenBy && t(`moderation.hiddenBy.${route.hiddenBy}`)}
          />
          <InstallsBehind {...route.behind} />
          <RouteDecisions route={route} places={places} isBusy={isBusy} decide={decide} />
        </Card>
      )}
      {reports.map((report, index) => (
        <Card
          key={report.id}
          testID="report"
          isFirst={!route}
          isLast={index === reports.length - 1}>
          <ReportRow
            title={reportTitle(report)}
            status={report.isBeforeEdit && t('moderation.beforeEdit')}
            createdAt={report.createdAt}
            note={report.note}
          />
          <ButtonRow>
            <AskingButton
              name="reporter"
              disabled={isBusy}
              onConfirm={() => decide(block, report, 'reporter')}
            />
            <Button disabled={isBusy} onPress={() => decide(closeReport, report, 'dismiss')}>
              {t('moderation.dismiss')}
            </Button>
            <Button disabled={isBusy} onPress={() => decide(closeReport, report, 'resolve')}>
              {t('moderation.resolve')}
            </Button>
          </ButtonRow>
        </Card>
      ))}
    </>
  );
};

export default CaseCard;

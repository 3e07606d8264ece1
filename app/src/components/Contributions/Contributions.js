import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import WithReportSheet from '@/components/Report/WithReportSheet';
import OfflineTag from '@/components/Timetable/OfflineTag';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import LongList from '@/components/common/LongList';
import Message from '@/components/common/Message';
import Screen from '@/components/common/Screen';
import SectionTitle from '@/components/common/SectionTitle';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { refreshContributions } from '@/state/actions/contributions';
import { routeDraftsState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import useRefresh from '@/state/hooks/useRefresh';
import { contributionsState } from '@/state/selectors';

import ReportRow from './ReportRow';
import RouteActions from './RouteActions';
import RouteRow from './RouteRow';
import WhyHidden from './WhyHidden';
import WriteStatus from './WriteStatus';
import DraftRow from './components/DraftRow';
import contributionItems from './components/contributionItems';

const styles = StyleSheet.create({ list: { paddingBottom: 72 } });

const Contribution = ({ type, onEditReport, ...item }) => {
  if (type === 'draft') return <DraftRow draft={item} />;
  const { write } = item;
  const isGone = write?.refusal?.problem === 'route.gone';
  // One that was not refused may have landed, and the server keeps the first of its versions.
  const isEditable = write?.kind === 'report' && write.refusal && !isGone;
  return (
    <Card testID="contribution">
      {type === 'route' ? (
        <RouteRow {...item} />
      ) : (
        <ReportRow {...item} routeId={!isGone && item.routeId} />
      )}
      {type === 'route' && <WhyHidden route={item.route} />}
      {write && <WriteStatus write={write} onEdit={isEditable && (() => onEditReport(item))} />}
      {type === 'route' && <RouteActions {...item} />}
    </Card>
  );
};

const Contributions = ({ navigation }) => {
  const contributions = useRecoilValue(contributionsState);
  const { isLoading, error, refresh } = useRefresh(useAction(refreshContributions));
  const drafts = useRecoilValue(routeDraftsState);
  const items = useMemo(() => contributionItems(contributions, drafts), [contributions, drafts]);
  const [editedReport, setEditedReport] = useState(null);
  const renderItem = ({ item: { key, ...item } }) =>
    item.type === 'title' ? (
      <SectionTitle>{t(`contributions.section.${key}`)}</SectionTitle>
    ) : (
      // The key keeps an open question from passing to another item when the list reuses the row.
      <Contribution key={key} {...item} onEditReport={setEditedReport} />
    );
  const addRoute = () => navigation.navigate('RouteForm');

  return (
    <WithReportSheet report={editedReport} onClose={() => setEditedReport(null)}>
      <Screen
        progress={isLoading}
        bar={
          <TopBar
            title={t('contributions.title')}
            right={<IconButton icon="plus" label={t('contributions.add')} onPress={addRoute} />}
          />
        }>
        {error && <OfflineTag />}
        {items.length > 0 ? (
          <LongList
            data={items}
            renderItem={renderItem}
            contentContainerStyle={styles.list}
            onRefresh={refresh}
          />
        ) : (
          <ScrollView>
            <Message
              icon="playlistEdit"
              title={t('contributions.emptyTitle')}
              text={t('contributions.emptyText')}>
              <Button filled icon="plus" onPress={addRoute}>
                {t('contributions.addFirst')}
              </Button>
            </Message>
          </ScrollView>
        )}
      </Screen>
    </WithReportSheet>
  );
};

export default Contributions;

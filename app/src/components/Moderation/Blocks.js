import { withTheirPlaces } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import ReportRow from '@/components/Contributions/ReportRow';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import Message from '@/components/common/Message';
import { subjectOf } from '@/data/contributionWords';
import { t } from '@/data/translate';
import { liftBlock } from '@/state/actions/moderation';
import { useBlocks } from '@/state/hooks/useModeratorList';

import AskingButton from './components/AskingButton';
import ModeratorList from './components/ModeratorList';
import useDecision from './components/useDecision';

const blockItems = ({ blocks, routes, places }) => {
  const subjects = new Map(
    withTheirPlaces(routes, places).map(({ route, places }) => [
      route.id,
      subjectOf(route.stops, places),
    ])
  );
  return blocks.map((block) => ({ key: block.id, block, subject: subjects.get(block.routeId) }));
};

const BlockCard = ({ block, subject, onChange }) => {
  const { isBusy, decide } = useDecision(onChange);
  return (
    <Card testID="block">
      <ReportRow
        title={t(`moderation.blocks.who.${block.who}`)}
        status={t('moderation.blocks.installs', { count: block.installs })}
        subject={subject}
        routeId={subject && block.routeId}
        createdAt={block.createdAt}
        note={t('moderation.blocks.effect', { replace: block })}
      />
      <ButtonRow>
        <AskingButton name="lift" disabled={isBusy} onConfirm={() => decide(liftBlock, block)} />
      </ButtonRow>
    </Card>
  );
};

const Blocks = () => {
  const { reply, ...status } = useBlocks();
  const items = useMemo(() => reply && blockItems(reply), [reply]);
  return (
    <ModeratorList
      {...status}
      title={t('moderation.blocks.title')}
      items={items}
      renderItem={({ item: { key, ...item } }) => (
        <BlockCard key={key} {...item} onChange={status.refresh} />
      )}>
      {items?.length === 0 && (
        <Message
          icon="checkCircleOutline"
          title={t('moderation.blocks.emptyTitle')}
          text={t('moderation.blocks.emptyText')}
        />
      )}
    </ModeratorList>
  );
};

export default Blocks;

import { withTheirPlaces } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import Card from '@/components/common/Card';
import Message from '@/components/common/Message';
import { quoted, reportTitle, routeTitle } from '@/data/contributionWords';
import { calendarDate } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';
import { useBlocks } from '@/state/hooks/useModeratorList';

import CardLines from './components/CardLines';
import DecisionRow from './components/DecisionRow';
import ModeratorList from './components/ModeratorList';
import { lifting } from './components/decisions';

const blockItems = ({ blocks, routes, places }) => {
  const buses = new Map(withTheirPlaces(routes, places).map((bus) => [bus.route.id, bus]));
  return blocks.map((block) => ({ key: block.id, block, bus: buses.get(block.routeId) }));
};

const BlockCard = ({ block, bus, onChange }) => (
  <Card testID="block">
    <CardLines
      title={t(`moderation.blocks.who.${block.who}`)}
      details={dotted(
        bus && routeTitle(bus),
        block.reason && reportTitle(block),
        quoted(block.note)
      )}
      bus={bus}
    />
    <CardLines
      isLater
      text={dotted(
        t('moderation.blocks.number', { number: block.number }),
        t('moderation.blocks.installs', { count: block.installs }),
        calendarDate(block.createdAt)
      )}
      details={t('moderation.blocks.effect', { replace: block })}
    />
    <DecisionRow main={lifting(block)} isQuiet onChange={onChange} />
  </Card>
);

const Blocks = () => {
  const { reply, ...status } = useBlocks();
  return (
    <ModeratorList
      {...status}
      title={t('moderation.blocks.title')}
      items={useMemo(() => reply && blockItems(reply), [reply])}
      renderItem={({ item: { key, ...item } }) => (
        <BlockCard key={key} {...item} onChange={status.refresh} />
      )}
      empty={
        <Message
          icon="checkCircleOutline"
          title={t('moderation.blocks.emptyTitle')}
          text={t('moderation.blocks.emptyText')}
        />
      }
    />
  );
};

export default Blocks;

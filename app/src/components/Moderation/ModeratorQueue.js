import { useState } from 'react';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Message from '@/components/common/Message';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { useQueue } from '@/state/hooks/useModeratorList';

import CaseCard from './components/CaseCard';
import ModeratorList from './components/ModeratorList';
import queueItems from './components/queueItems';

const ModeratorQueue = ({ navigation }) => {
  const { reply, refresh, ...status } = useQueue();
  const [shown, setShown] = useState({});
  if (reply !== shown.reply) setShown({ reply, items: queueItems(reply, shown.items) });
  const sortAfresh = async () => {
    await refresh();
    setShown({});
  };

  const renderItem = ({ item: { type, key, ...item } }) =>
    type === 'title' ? (
      <SectionTitle>{t(`moderation.section.${key}`)}</SectionTitle>
    ) : (
      <CaseCard key={key} {...item} onChange={refresh} />
    );

  const link = (title, icon, screen) => (
    <ListRow
      left={<Icon name={icon} />}
      title={title}
      right={<Icon name="chevronRight" color="onSurfaceVariant" />}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <ModeratorList
      {...status}
      title={t('moderation.title')}
      items={shown.items}
      renderItem={renderItem}
      refresh={sortAfresh}>
      <Card>
        {link(t('moderation.announce.title'), 'bellOutline', 'Announce')}
        {link(t('moderation.blocks.title'), 'shieldCheckOutline', 'Blocks')}
        {link(t('names.title'), 'pencilOutline', 'Names')}
      </Card>
      {shown.items?.length === 0 && (
        <Message
          icon="checkCircleOutline"
          title={t('moderation.emptyTitle')}
          text={t('moderation.emptyText')}
        />
      )}
    </ModeratorList>
  );
};

export default ModeratorQueue;

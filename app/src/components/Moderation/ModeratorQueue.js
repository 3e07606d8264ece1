import { useMemo, useState } from 'react';

import { Chip, ChipRow } from '@/components/common/Chips';
import IconButton from '@/components/common/IconButton';
import MenuDialog from '@/components/common/MenuDialog';
import Message from '@/components/common/Message';
import { t } from '@/data/translate';
import { useQueue } from '@/state/hooks/useModeratorList';

import CaseCard from './components/CaseCard';
import ModeratorList from './components/ModeratorList';
import { queueSections, SECTIONS } from './components/queueSections';

const QueueMenu = ({ navigation, refresh }) => {
  const [isOpen, setIsOpen] = useState(false);
  const link = (title, icon, screen) => ({
    title,
    icon,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <>
      <IconButton
        icon="dotsVertical"
        label={t('moderation.tools')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuDialog
          title={t('moderation.tools')}
          options={[
            { title: t('moderation.refresh'), icon: 'refresh', onPress: refresh },
            link(t('moderation.announce.title'), 'bellOutline', 'Announce'),
            link(t('moderation.blocks.title'), 'shieldCheckOutline', 'Blocks'),
            link(t('names.title'), 'pencilOutline', 'Names'),
          ]}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const ModeratorQueue = ({ navigation }) => {
  const { reply, ...status } = useQueue();
  const sections = useMemo(() => reply && queueSections(reply), [reply]);
  const firstWithWork = SECTIONS.find((name) => name !== 'settled' && sections?.has(name));
  // Once shown, a section stays until she leaves it, so that no other's card slides under her thumb.
  const [section, setSection] = useState(null);
  if (!section && firstWithWork) setSection(firstWithWork);
  const items = useMemo(() => sections && (sections.get(section) ?? []), [sections, section]);

  return (
    <ModeratorList
      {...status}
      title={t('moderation.title')}
      menu={<QueueMenu navigation={navigation} refresh={status.refresh} />}
      chips={
        <ChipRow>
          {SECTIONS.map((name) => (
            <Chip key={name} isSelected={name === section} onPress={() => setSection(name)}>
              {`${t(`moderation.section.${name}`)} ${sections?.get(name)?.length ?? 0}`}
            </Chip>
          ))}
        </ChipRow>
      }
      items={items}
      resetKey={section}
      renderItem={({ item: { key, ...item } }) => (
        <CaseCard key={key} {...item} onChange={status.refresh} />
      )}
      empty={
        <Message
          icon="checkCircleOutline"
          title={firstWithWork ? t('moderation.emptySection') : t('moderation.emptyTitle')}
          text={!firstWithWork && t('moderation.emptyText')}
        />
      }
    />
  );
};

export default ModeratorQueue;

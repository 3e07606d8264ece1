import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { openServerPage } from '@/state/actions/pages';
import useAction from '@/state/hooks/useAction';
import useLanguage from '@/state/hooks/useLanguage';

/** The server's pages, which carry the contact of whoever runs it. */
const PageLinks = () => {
  const language = useLanguage();
  const openPage = useAction(openServerPage);
  const link = (title, path) => (
    <ListRow
      role="link"
      title={title}
      right={<Icon name="chevronRight" color="onSurfaceVariant" />}
      onPress={() => openPage(path)}
    />
  );
  return (
    <Card>
      {link(t('about.privacy'), '/privacy')}
      {link(t('about.rules'), `/posting-rules?lang=${language}`)}
    </Card>
  );
};

export default PageLinks;

// Expo's own openURL would leave the web app, and any feedback typed in it.
import { Linking } from 'react-native';

import { t } from '../../../data/translate';
import { showToast } from '../../../state/actions/toast';
import useAction from '../../../state/hooks/useAction';
import useLanguage from '../../../state/hooks/useLanguage';
import serverAddress from '../../../state/utilities/network/serverAddress';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';

/** The server's pages, which carry the contact of whoever runs it. */
const PageLinks = () => {
  const language = useLanguage();
  const toast = useAction(showToast);
  const link = (title, path) => (
    <ListRow
      role="link"
      title={title}
      right={<Icon name="chevronRight" color="onSurfaceVariant" />}
      onPress={() =>
        Linking.openURL(serverAddress().replace(/\/$/, '') + path).catch(() =>
          toast(t('about.pageFailed'))
        )
      }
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

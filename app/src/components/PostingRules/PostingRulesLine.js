import { POSTING_RULES } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Dialog from '@/components/common/Dialog';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { t } from '@/data/translate';
import useLanguage from '@/state/hooks/useLanguage';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  rules: { paddingHorizontal: GUTTER, gap: 10 },
});

/** Goes above Save or Send. The rules open over the form, so they need no connection. */
const PostingRulesLine = () => {
  const { title, rules } = POSTING_RULES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable role="link" style={styles.line} onPress={() => setIsOpen(true)}>
        <Text variant="small" tone="muted" style={styles.link}>
          {t('about.agreeToRules')}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog title={title} dismissLabel={t('common.close')} onDismiss={() => setIsOpen(false)}>
          <View style={styles.rules}>
            {rules.map((rule) => (
              <Text key={rule}>{rule}</Text>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
};

export default PostingRulesLine;

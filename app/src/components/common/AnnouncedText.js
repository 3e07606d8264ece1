import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import Text from './Text';

/** Text that a screen reader says as it appears or changes. On a phone, no role does that. */
const AnnouncedText = ({ text, isSilent, ...props }) => {
  useEffect(() => {
    if (!isSilent) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isSilent]);
  return (
    <Text aria-live="polite" {...props}>
      {text}
    </Text>
  );
};

export default AnnouncedText;

import { LIMITS } from '@local-bus-timetable/rules';
import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '@/data/translate';
import { TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import { useCanFocus } from './FullScreenModal';
import IconButton from './IconButton';
import TopBar from './TopBar';

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TOUCH_SIZE,
    fontSize: 16,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

/** The pill bar as a field for a place's name. */
const SearchBar = ({
  label,
  placeholder,
  value,
  onChangeText,
  onSubmit,
  onBack,
  autoFocus = true,
}) => {
  const input = useRef(null);
  const takesFocus = useCanFocus() && autoFocus;
  // `autoFocus` counts only as the field is made, which in a modal is too early.
  useEffect(() => {
    if (takesFocus) input.current.focus();
  }, [takesFocus]);
  const clear = () => {
    onChangeText('');
    input.current.focus();
  };
  return (
    <TopBar
      onBack={onBack}
      right={
        value !== '' && <IconButton icon="close" label={t('common.clearText')} onPress={clear} />
      }>
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={useTheme().colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={LIMITS.searchText}
        autoFocus={takesFocus}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="search"
        style={useStyles().input}
      />
    </TopBar>
  );
};

export default SearchBar;

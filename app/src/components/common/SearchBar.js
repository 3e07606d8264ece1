import { LIMITS } from '@local-bus-timetable/rules';
import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '@/data/translate';
import { TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import { useCanFocus } from './FullScreenModal';
import Icon from './Icon';
import IconButton from './IconButton';
import TopBar from './TopBar';

const useStyles = themedStyles((colors) => ({
  filter: { marginTop: 0, marginBottom: 8, paddingVertical: 0, paddingLeft: 12, gap: 4 },
  input: {
    minHeight: TOUCH_SIZE,
    fontSize: 16,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

/** The pill bar as a field for a place's name. One that `isFilter` stands over its list, with no Back. */
const SearchBar = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  onSubmit,
  onFocus,
  onBack,
  isFilter,
  autoFocus = !isFilter,
}) => {
  const styles = useStyles();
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
      style={isFilter && styles.filter}
      left={isFilter && <Icon name="magnify" />}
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
        onFocus={onFocus}
        maxLength={LIMITS.searchText}
        autoFocus={takesFocus}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
      />
    </TopBar>
  );
};

export default SearchBar;

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a screen whose link was incomplete, for the screen `to` or else for Home. */
const Redirect = ({ to }) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (to) navigation.replace(...to);
    else navigation.popTo('Home');
  });
  return null;
};

export default Redirect;

// Material Design Icons, one import each, so that only these ship.

import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bus from '@iconify-icons/mdi/bus';
import busStop from '@iconify-icons/mdi/bus-stop';
import check from '@iconify-icons/mdi/check';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import circleOutline from '@iconify-icons/mdi/circle-outline';
import cityVariantOutline from '@iconify-icons/mdi/city-variant-outline';
import clockAlertOutline from '@iconify-icons/mdi/clock-alert-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import close from '@iconify-icons/mdi/close';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import cloudUploadOutline from '@iconify-icons/mdi/cloud-upload-outline';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import informationOutline from '@iconify-icons/mdi/information-outline';
import magnify from '@iconify-icons/mdi/magnify';
import mapMarker from '@iconify-icons/mdi/map-marker';
import menu from '@iconify-icons/mdi/menu';
import menuDown from '@iconify-icons/mdi/menu-down';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import playlistEdit from '@iconify-icons/mdi/playlist-edit';
import plus from '@iconify-icons/mdi/plus';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import refresh from '@iconify-icons/mdi/refresh';
import shieldCheckOutline from '@iconify-icons/mdi/shield-check-outline';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import swapVertical from '@iconify-icons/mdi/swap-vertical';
import thumbDown from '@iconify-icons/mdi/thumb-down';
import thumbDownOutline from '@iconify-icons/mdi/thumb-down-outline';
import thumbUp from '@iconify-icons/mdi/thumb-up';
import thumbUpOutline from '@iconify-icons/mdi/thumb-up-outline';
import toggleSwitch from '@iconify-icons/mdi/toggle-switch';
import toggleSwitchOffOutline from '@iconify-icons/mdi/toggle-switch-off-outline';
import update from '@iconify-icons/mdi/update';

const icons = {
  alertCircleOutline,
  arrowDown,
  arrowLeft,
  arrowUp,
  bellOutline,
  bus,
  busStop,
  check,
  checkCircleOutline,
  chevronRight,
  circleOutline,
  cityVariantOutline,
  clockAlertOutline,
  clockOutline,
  close,
  cloudOffOutline,
  cloudUploadOutline,
  deleteOutline,
  dotsVertical,
  informationOutline,
  magnify,
  mapMarker,
  menu,
  menuDown,
  pencilOutline,
  playlistEdit,
  plus,
  radioboxMarked,
  refresh,
  shieldCheckOutline,
  swapHorizontal,
  swapVertical,
  thumbDown,
  thumbDownOutline,
  thumbUp,
  thumbUpOutline,
  toggleSwitch,
  toggleSwitchOffOutline,
  update,
};

/** The SVG path of an icon, on a 24 × 24 grid. */
const iconPath = (name) => icons[name].body.match(/ d="([^"]+)"/)[1];

export default iconPath;

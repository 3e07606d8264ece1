export { BottomSheetTextInput as default } from '@gorhom/bottom-sheet';

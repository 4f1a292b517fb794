export const FONT_FILES = {
  'Onest-Regular': require('../../assets/fonts/Onest-Regular.ttf'),
  'Onest-Medium': require('../../assets/fonts/Onest-Medium.ttf'),
  'Onest-SemiBold': require('../../assets/fonts/Onest-SemiBold.ttf'),
  'Onest-Bold': require('../../assets/fonts/Onest-Bold.ttf'),
};
